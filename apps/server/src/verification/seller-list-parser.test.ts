import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';

import { parseSellerList } from './seller-list-parser';

const CSV_TEXT = [
  '序号,纳税人名称,纳税人识别号,案件性质',
  '1,上海示例商贸有限公司,91310000MA0000001X,虚开增值税专用发票',
  '2,北京样本建材有限公司,110000000000002,偷税',
].join('\n');

const EXPECTED_SELLERS = [
  { name: '上海示例商贸有限公司', taxId: '91310000MA0000001X' },
  { name: '北京样本建材有限公司', taxId: '110000000000002' },
];

function parseText(csvText) {
  return parseSellerList(Buffer.from(csvText));
}

describe('parseSellerList', () => {
  it.each([
    ['utf-8', false],
    ['utf-8', true],
    ['gbk', false],
    ['utf-16le', true],
  ])('decodes %s (byte order mark: %s)', (encoding, addBOM) => {
    expect(parseSellerList(iconv.encode(CSV_TEXT, encoding, { addBOM }))).toEqual(EXPECTED_SELLERS);
  });

  it.each([
    ['CRLF line endings', CSV_TEXT.replaceAll('\n', '\r\n')],
    ['tabs', CSV_TEXT.replaceAll(',', '\t')],
    ['semicolons under a title row', `失信主体名单\n\n${CSV_TEXT.replaceAll(',', ';')}`],
    ['empty rows', `${CSV_TEXT}\n,,,\n\n`],
    ['a lower-case tax ID', CSV_TEXT.toLowerCase()],
    ['a tax ID marked as text', CSV_TEXT.replace('110000000000002', '="110000000000002"')],
  ])('accepts %s', (_description, csvText) => {
    expect(parseText(csvText)).toEqual(EXPECTED_SELLERS);
  });

  it('keeps only the name when the tax ID is masked', () => {
    const sellers = parseText(CSV_TEXT.replace('110000000000002', '110000********0002'));
    expect(sellers[1]).toEqual({ name: '北京样本建材有限公司', taxId: null });
  });

  it('names the row whose tax ID a spreadsheet rounded', () => {
    expect(() => parseText(CSV_TEXT.replace('110000000000002', '1.1E+14'))).toThrow(
      'Row 3: the spreadsheet rounded',
    );
  });

  it('names the expected headings when they are missing', () => {
    expect(() => parseText('a,b\n1,2')).toThrow('纳税人识别号');
  });

  it('rejects a list without sellers, which would erase the current one', () => {
    expect(() => parseText('纳税人名称,纳税人识别号\n')).toThrow('no sellers');
  });

  it('is unaffected by quotes, commas and line breaks in other columns', () => {
    const anyRemark = fc.string({ unit: fc.constantFrom('"', ',', '\n', ';', '税', ' ') });
    fc.assert(
      fc.property(anyRemark, (remark) => {
        const rows = EXPECTED_SELLERS.map(({ name, taxId }) => [remark, name, taxId]);
        const csvText = Papa.unparse([['主要违法事实', '纳税人名称', '纳税人识别号'], ...rows]);
        expect(parseText(csvText)).toEqual(EXPECTED_SELLERS);
      }),
    );
  });
});
