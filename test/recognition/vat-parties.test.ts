import { getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import { createFakeRegionReader } from './text-page';
import { BUYER, createFormPage, DIGITAL_FORM, PAPER_FORM, SELLER } from './vat-forms';
import { extractInvoice } from '../../packages/recognition/src/extraction';

describe('stacked blocks', () => {
  const extractPaper = (changes, confidence = undefined) =>
    extractInvoice(createFormPage(PAPER_FORM, changes, confidence));

  test('An address that drifts beside the name label is not the name', async () => {
    const invoice = await extractPaper({
      sellerNameLabel: { row: 18 },
      sellerTaxIdLabel: { row: 18.8 },
      sellerName: { row: 17 },
      sellerTaxId: { row: 17.8 },
      address: { text: '花溪区云岚路六号', column: 21, row: 18.6 },
    });
    expect(invoice.fields).toMatchObject(SELLER);
  });

  test('A name that drifts a row without a tax ID is kept with low confidence', async () => {
    const invoice = await extractPaper({ buyerName: { row: 5.6 }, buyerTaxId: null });
    expect(invoice.fields.buyerName).toBe(BUYER.buyerName);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['buyerName']);
  });

  test('A bank account that drifts beside the tax ID label is not a tax ID', async () => {
    const invoice = await extractPaper({ sellerTaxId: '250400731862095' });
    expect(invoice.fields.sellerTaxId).toBeNull();
  });

  test('A tax ID that lost a character is kept with low confidence', async () => {
    const sellerTaxId = SELLER.sellerTaxId.slice(0, -1);
    const invoice = await extractPaper({ sellerTaxId });
    expect(invoice.fields.sellerTaxId).toBe(sellerTaxId);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['sellerTaxId']);
  });

  test('A name whose last character wraps is joined', async () => {
    const lines = {
      sellerName: { text: SELLER.sellerName.slice(0, -1), row: 15.9 },
      secondLine: { text: '司', column: 21, row: 16.7 },
    };
    expect((await extractPaper(lines, 1)).fields).toMatchObject(SELLER);
  });

  test('A seller name that the edge of the remark cuts off has low confidence', async () => {
    const invoice = await extractPaper({ remark: '代开企业名称：贵阳青石餐' });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['sellerName']);
  });

  test('A tax office as the seller has low confidence', async () => {
    const invoice = await extractPaper({ sellerName: '青石县税务局（代开机关）' });
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['sellerName']);
  });

  test('A name with wider spacing around a dropped character has low confidence', async () => {
    const page = createFormPage(PAPER_FORM);
    const { characters } = page.lines.find(({ text }) => text === SELLER.sellerName);
    // One character width, spread over three gaps.
    characters.slice(3).forEach((character, index) => {
      const shift = (Math.min(index + 1, 3) * (character.right - character.left)) / 3;
      character.left += shift;
      character.right += shift;
    });
    expect(getLowConfidenceFields((await extractInvoice(page)).confidence)).toEqual(['sellerName']);
  });
});

describe('side-by-side blocks', () => {
  test('Both parties are found without their labels', async () => {
    const page = createFormPage(DIGITAL_FORM, { ...BUYER, ...SELLER });
    expect((await extractInvoice(page)).fields).toMatchObject({ ...BUYER, ...SELLER });
  });

  test('A tax ID may be printed under its label', async () => {
    const lines = {
      sellerTaxId: '统一社会信用代码/纳税人识别号:',
      secondLine: { text: SELLER.sellerTaxId, column: 58, row: 8.2 },
    };
    const invoice = await extractInvoice(createFormPage(DIGITAL_FORM, lines, 1));
    expect(invoice.fields).toMatchObject(SELLER);
  });

  test('A name may start with the last character of its label', async () => {
    const page = createFormPage(DIGITAL_FORM, { sellerName: '名称：称心家政服务有限公司' });
    expect((await extractInvoice(page)).fields.sellerName).toBe('称心家政服务有限公司');
  });

  test('A retry does not shorten a wrapped name to its first line', async () => {
    const page = createFormPage(DIGITAL_FORM, {
      secondLine: { text: '花溪分公司', column: 64, row: 6, confidence: 0.8 },
    });
    const invoice = await extractInvoice(page, createFakeRegionReader(page));
    expect(invoice.fields.sellerName).toBe(`${SELLER.sellerName}花溪分公司`);
  });
});
