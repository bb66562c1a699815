import { expect, test } from 'vitest';

import { createPage } from './text-page';
import { createTextPage } from '../../packages/recognition/src/extraction/toolkit';
import { restoreExactNames } from '../../packages/recognition/src/files/exact-names';
import { createUprightPages } from '../../packages/recognition/src/files/text-lines';

function restoreNames(fields, textLayerRows) {
  const textPage = createTextPage(createPage(textLayerRows, { confidence: 1 }));
  return restoreExactNames({ fields }, textPage).fields;
}

test('Radical code points in a text layer become ideographs', () => {
  const glyphs = [...'\u2ec4安\u2ed3\u2edb'].map((text, index) => ({
    text,
    box: { x: index * 10, y: 0, width: 10, height: 10 },
    angleDegrees: 0,
  }));
  const [{ content }] = createUprightPages({ width: 100, height: 100, glyphs });
  expect(content.lines).toMatchObject([{ text: '西安长风' }]);
});

test('A name from OCR takes its spelling from the text layer', () => {
  const fields = { buyerName: '个人', sellerName: '贵阳犇餐饮有限公司' };
  expect(restoreNames(fields, ['个人', '贵阳犇燚餐饮有限公司']).sellerName).toBe(
    '贵阳犇燚餐饮有限公司',
  );
});

test('A name that the text layer lacks does not become the name of the other party', () => {
  const fields = { buyerName: '贵阳远岚酒店有限公司', sellerName: '贵阳远岚餐饮有限公司' };
  expect(restoreNames(fields, [fields.buyerName])).toEqual(fields);
});
