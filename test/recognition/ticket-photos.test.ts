import { getLowConfidenceFields, KEY_FIELD_NAMES } from '@shipiao/domain';
import { expect, test } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPhoto } from '../fixtures';

const DESK_PHOTO = { hasDesk: true, rotationDegrees: 3, shadowOpacity: 0.2 };

test.each([
  ['taxi', {}],
  ['taxi', { seed: 2, fuelSurcharge: 100, printOffset: { x: 0, y: 5 } }],
  ['train_paper', {}],
  ['train_paper', { seed: 2, origin: '武汉', isRefundFee: true }],
  ['air_paper', {}],
  ['air_paper', { seed: 2, isInternational: true, printOffset: { x: 3, y: 1 } }],
  ['fixed_amount', { totalAmount: 5000 }],
  ['bus', {}],
])('Every field of a photographed %s with %j is recognized', async (template, options) => {
  const sample = createSampleInvoice(template, options);
  expect(await recognizeFields(await renderPhoto(sample, DESK_PHOTO))).toEqual([sample.fields]);
});

test('A faded, blurred taxi receipt has no wrong key field at high confidence', async () => {
  const sample = createSampleInvoice('taxi', { seed: 3 });
  const photo = await renderPhoto(sample, { paperSize: 700, inkOpacity: 0.35, blurSigma: 1 });
  const [{ fields, confidence }] = await recognizeFile(photo);
  const wrongFields = KEY_FIELD_NAMES.filter((name) => fields[name] !== sample.fields[name]);
  expect(getLowConfidenceFields(confidence)).toEqual(expect.arrayContaining(wrongFields));
});
