import { mergeInvoiceCopies, readArchiveEntries } from '@shipiao/recognition';
import { describe, expect, test, vi } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPdf } from '../fixtures';
import { createZip, getRecordFields, renderOfd, renderXml } from '../fixtures/files';

const [first, second] = [1, 2].map((seed) => createSampleInvoice('digital_ordinary', { seed }));
const firstXml = renderXml(first);
const secondXml = renderXml(second);

test('The files of a ZIP and of a ZIP inside it are read in order', async () => {
  const bytes = createZip({
    'a.xml': firstXml,
    'b.zip': createZip({ '发票/无扩展名': secondXml }),
  });
  expect(await recognizeFields(bytes)).toEqual([first.fields, second.fields]);
});

test('The location of an invoice leads back to its unchanged file', async () => {
  const bytes = createZip({
    'a.txt': 'a',
    'b.zip': createZip({ 'c.xml': firstXml }),
    'd.xml': secondXml,
  });
  const entryIndexesList = (await recognizeFile(bytes)).map(
    ({ location }) => location.entryIndexes,
  );
  expect(await readArchiveEntries(bytes, entryIndexesList)).toEqual([firstXml, secondXml]);
});

test('macOS metadata, unsupported files and other documents are ignored', async () => {
  const onSkippedEntry = vi.fn();
  const bytes = createZip({
    '__MACOSX/._a.xml': secondXml,
    '.DS_Store': '',
    '说明.txt': '请查收',
    'order.xml': '<order/>',
    'a.xml': firstXml,
  });
  expect(await recognizeFile(bytes, { onSkippedEntry })).toMatchObject([{ fields: first.fields }]);
  expect(onSkippedEntry).not.toHaveBeenCalled();
});

test('A damaged file is reported and the other files are read', async () => {
  const onSkippedEntry = vi.fn();
  const bytes = createZip({ 'a.xml': secondXml.subarray(0, 300), 'b.xml': firstXml });
  expect(await recognizeFile(bytes, { onSkippedEntry })).toMatchObject([{ fields: first.fields }]);
  expect(onSkippedEntry.mock.calls).toMatchObject([[{ code: 'corrupt_file' }]]);
});

test.each([
  ['corrupt_file', 'only a damaged file', { 'a.xml': firstXml.subarray(0, 300) }],
  ['no_invoice', 'only other files', { 'a.txt': 'text' }],
  ['no_invoice', 'no files', {}],
  [
    'archive_too_large',
    'archives three deep',
    { 'a.zip': createZip({ 'b.zip': createZip({ 'c.xml': firstXml }) }) },
  ],
])('The error is %s for a ZIP with %s', async (code, _name, contents) => {
  await expect(recognizeFile(createZip(contents))).rejects.toMatchObject({ code });
});

describe('mergeInvoiceCopies', () => {
  const mergeFiles = async (contents) =>
    mergeInvoiceCopies(await recognizeFile(createZip(contents)));

  test('One invoice in three formats is one invoice, represented by its PDF', async () => {
    const merged = await mergeFiles({
      a: firstXml,
      b: await renderOfd(first),
      c: secondXml,
      d: await renderPdf(first),
    });
    expect(merged).toMatchObject([
      {
        invoice: { fields: first.fields, location: { format: 'pdf' } },
        copies: [{ location: { format: 'ofd' } }, { location: { format: 'xml' } }],
      },
      { invoice: { fields: second.fields }, copies: [] },
    ]);
  });

  test('The merged invoice has the fields of every copy', async () => {
    const ticket = createSampleInvoice('train_electronic');
    const [{ invoice }] = await mergeFiles({ a: await renderPdf(ticket), b: renderXml(ticket) });
    expect(invoice.fields).toEqual(getRecordFields(ticket));
  });

  test('Files with one number but different totals stay separate', async () => {
    const altered = createSampleInvoice('digital_ordinary', {
      invoiceNumber: first.fields.invoiceNumber,
      totalAmount: 100,
    });
    expect(await mergeFiles({ a: firstXml, b: renderXml(altered) })).toHaveLength(2);
  });

  test('Empty invoices are never merged', async () => {
    expect(await mergeFiles({ a: '<Invoice/>', b: '<Invoice/>' })).toHaveLength(2);
  });
});
