import { getLowConfidenceFields, KEY_FIELD_NAMES } from '@shipiao/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { createFakeRegionReader } from './text-page';
import { AMOUNTS, createFormPage, DIGITAL_FORM, PAPER_FORM } from './vat-forms';
import { extractInvoice } from '../../packages/recognition/src/extraction';

async function findLowConfidenceFields(form, changes) {
  const invoice = await extractInvoice(createFormPage(form, changes));
  return getLowConfidenceFields(invoice.confidence);
}

describe('sources that confirm each other', () => {
  test('The amount in words and the sum outvote a wrong total', async () => {
    const invoice = await extractInvoice(createFormPage(PAPER_FORM, { total: '¥378.00' }));
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });

  test('A total under a seal is confirmed by the amount in words and the sum', async () => {
    expect(await findLowConfidenceFields(PAPER_FORM, { total: null })).toEqual([]);
  });

  test.each([
    ['a total with no second source', PAPER_FORM, { words: null, net: null }, 'totalAmount'],
    ['a total that is only computed', PAPER_FORM, { words: null, total: null }, 'totalAmount'],
    [
      'a total that differs from its words',
      PAPER_FORM,
      { total: '¥378.00', net: null },
      'totalAmount',
    ],
    [
      'a number that differs from its reprint',
      PAPER_FORM,
      { number: 'No 04815192' },
      'invoiceNumber',
    ],
    ['a large number without its reprint', PAPER_FORM, { reprintedNumber: null }, 'invoiceNumber'],
    ['a date before the form was printed', PAPER_FORM, { date: '2010年11月14日' }, 'issueDate'],
    ['a date with an unpadded month', PAPER_FORM, { date: '2020年1月14日' }, 'issueDate'],
    ['a missing date', PAPER_FORM, { date: null }, 'issueDate'],
    [
      'a year that differs from the number',
      DIGITAL_FORM,
      { date: '开票日期：2023年11月14日' },
      'issueDate',
    ],
    [
      'a number that lost a zero',
      DIGITAL_FORM,
      { number: '发票号码：2536200000048151623' },
      'invoiceNumber',
    ],
  ])('Confidence is low for %s', async (_title, form, changes, field) => {
    expect(await findLowConfidenceFields(form, changes)).toContain(field);
  });

  test.each([
    ['paper', PAPER_FORM],
    ['digital', DIGITAL_FORM],
  ])(
    'Missing lines of a %s invoice never give a wrong key field with high confidence',
    async (_title, form) => {
      const page = createFormPage(form);
      const expected = await extractInvoice(page);
      const subsets = fc.subarray(page.lines, { minLength: Math.floor(page.lines.length / 2) });
      await fc.assert(
        fc.asyncProperty(subsets, async (lines) => {
          const invoice = await extractInvoice({ ...page, lines });
          fc.pre(invoice !== null);
          const wrongFields = KEY_FIELD_NAMES.filter(
            (name) =>
              invoice.fields[name] !== null && invoice.fields[name] !== expected.fields[name],
          );
          expect(getLowConfidenceFields(invoice.confidence)).toEqual(
            expect.arrayContaining(wrongFields),
          );
        }),
        { numRuns: 300 },
      );
    },
  );
});

describe('QR codes', () => {
  const OWN_PAYLOAD = '01,04,5200192320,04815162,300.00,20201114,27182818284590452353,';
  const OTHER_PAYLOAD = '01,04,5200192320,04815163,50.00,20201120,31415926535897932384,';

  test('The QR code supplies a field that the text lacks', async () => {
    const page = { ...createFormPage(PAPER_FORM, { date: null }), qrPayloads: [OWN_PAYLOAD] };
    const invoice = await extractInvoice(page);
    expect(invoice.fields.issueDate).toBe('2020-11-14');
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
  });

  test('The QR code of another invoice in the photo is ignored', async () => {
    const invoice = await extractInvoice({
      ...createFormPage(PAPER_FORM),
      qrPayloads: [OTHER_PAYLOAD],
    });
    expect(invoice.fields).toMatchObject({
      invoiceNumber: '04815162',
      issueDate: '2020-11-14',
      ...AMOUNTS,
    });
  });
});

describe('retries', () => {
  test('A clear invoice needs no retry', async () => {
    const page = createFormPage(PAPER_FORM);
    const reader = createFakeRegionReader(page);
    await extractInvoice(page, reader);
    expect(reader.requestedBoxes).toEqual([]);
  });

  test.each([
    ['a number that lost a zero', { number: '发票号码：2536200000048151623' }],
    ['a month that lost a digit', { date: '开票日期：2025年1月14日' }],
    ['a date that was not detected', { date: '开票日期：' }],
    [
      'a wrong date with a low score',
      { date: { text: '开票日期：2025年11月19日', confidence: 0.7 } },
    ],
  ])('One retry settles %s', async (_title, changes) => {
    const reader = createFakeRegionReader(createFormPage(DIGITAL_FORM));
    const invoice = await extractInvoice(createFormPage(DIGITAL_FORM, changes), reader);
    expect(invoice.fields).toMatchObject({
      invoiceNumber: '25362000000048151623',
      issueDate: '2025-11-14',
    });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
    expect(reader.requestedBoxes).toHaveLength(1);
  });

  test('A net amount that was not detected is searched for above the total', async () => {
    const reader = createFakeRegionReader(createFormPage(PAPER_FORM));
    const invoice = await extractInvoice(
      createFormPage(PAPER_FORM, { net: null, tax: null }),
      reader,
    );
    expect(invoice.fields).toMatchObject(AMOUNTS);
  });

  test('Repeating an unclear recognition does not make it certain', async () => {
    const page = createFormPage(PAPER_FORM, { date: { confidence: 0.8 } });
    const reader = createFakeRegionReader(
      createFormPage(PAPER_FORM, { date: { confidence: 0.82 } }),
    );
    const invoice = await extractInvoice(page, reader);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['issueDate']);
  });
});
