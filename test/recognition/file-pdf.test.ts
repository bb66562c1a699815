import { createPrintPdf } from '@shipiao/documents';
import { EMPTY_INVOICE_FIELDS, getLowConfidenceFields } from '@shipiao/domain';
import { describe, expect, test } from 'vitest';

import { recognizeFields, recognizeFile } from './file-recognizer';
import { createSampleInvoice, renderPdf, renderPhoto } from '../fixtures';
import {
  arrangeInGrid,
  drawTextDocument,
  getRecordFields,
  renderTextPdf,
  renderXml,
} from '../fixtures/files';
import { renderDrawingsToPdf } from '../fixtures/rendering/pdf';
import { drawSampleInvoice } from '../fixtures/templates';

const samples = [1, 2, 3, 4].map((seed) => createSampleInvoice('digital_ordinary', { seed }));
const drawings = samples.map(drawSampleInvoice);
const [{ fields }] = samples;
const [drawing] = drawings;
const { type, invoiceNumber, issueDate, totalAmount } = fields;
const keyFields = { type, invoiceNumber, issueDate, totalAmount };
const quotedLines = [`发票号码：${invoiceNumber}`, `开票日期：${issueDate}`, '价税合计：¥128.00'];

const getPageIndexes = ({ location }) => location.pages.map((page) => page.pageIndex);

describe('text', () => {
  test.each(['vat_special', 'vat_electronic', 'digital_special', 'digital_ordinary'])(
    'Every field of a %s is read with full confidence',
    async (template) => {
      const sample = createSampleInvoice(template);
      const [invoice] = await recognizeFile(await renderPdf(sample));
      expect(invoice.fields).toEqual(sample.fields);
      expect(getLowConfidenceFields(invoice.confidence)).toEqual([]);
    },
  );

  test.each([90, 180, 270])(
    'A page displayed at %i degrees is read upright',
    async (rotationDegrees) => {
      const [invoice] = await recognizeFile(await renderTextPdf([drawing], { rotationDegrees }));
      expect(invoice.fields).toEqual(fields);
      expect(invoice.location.pages[0].rotationDegrees).toBe(360 - rotationDegrees);
    },
  );

  test('Text that is drawn twice to look bold is read once', async () => {
    const overprint = drawing.values.map((operation) => ({ ...operation, x: operation.x + 0.1 }));
    const bytes = await renderTextPdf([{ ...drawing, values: [...drawing.values, ...overprint] }]);
    expect(await recognizeFields(bytes)).toEqual([fields]);
  });

  test('A printed tax ID of 17 characters is kept with low confidence', async () => {
    const sample = createSampleInvoice('vat_electronic', { sellerTaxId: '52010372031548201' });
    const [invoice] = await recognizeFile(await renderPdf(sample));
    expect(invoice.fields).toEqual(sample.fields);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['sellerTaxId']);
  });

  test('A red invoice keeps its sign and names the invoice that it reverses', async () => {
    const reversedInvoice = { invoiceCode: null, invoiceNumber };
    const sample = createSampleInvoice('digital_special', { reversedInvoice });
    expect(await recognizeFile(await renderPdf(sample))).toMatchObject([
      { fields: sample.fields, reversedInvoice },
    ]);
  });
});

describe('several invoices and pages', () => {
  test('Each page with its own number is an invoice', async () => {
    const invoices = await recognizeFile(await renderTextPdf(drawings));
    expect(invoices.map((invoice) => invoice.fields)).toEqual(
      samples.map((sample) => sample.fields),
    );
    expect(invoices.map(getPageIndexes)).toEqual([[0], [1], [2], [3]]);
  });

  test.each([1, 2])(
    'Invoices that share a page in %i columns are read separately',
    async (columnCount) => {
      const invoices = await recognizeFile(
        await renderTextPdf([arrangeInGrid(drawings, columnCount)]),
      );
      expect(invoices.map((invoice) => invoice.fields)).toEqual(
        samples.map((sample) => sample.fields),
      );
      expect(invoices[0].location.pages[0].crop).toMatchObject({
        width: expect.closeTo(1 / columnCount, 1),
        height: expect.closeTo(columnCount / 4, 1),
      });
    },
  );

  test('An upright and a sideways invoice on one page are both read', async () => {
    // A tall page is rotated to fit half a sheet.
    const bytes = await renderDrawingsToPdf([drawing, { ...drawings[1], height: 297 }]);
    const sources = [0, 1].map((pageIndex) => ({ type: 'pdf', bytes, pageIndex }));
    const results = await recognizeFields(await createPrintPdf([{ slotCount: 2, sources }]));
    expect(new Set(results)).toEqual(new Set([fields, samples[1].fields]));
  });

  test('A sales list that repeats the number is a page of its invoice', async () => {
    const salesList = drawTextDocument('销售货物或者提供应税劳务、服务清单', quotedLines);
    const invoices = await recognizeFile(await renderTextPdf([drawing, salesList]));
    expect(invoices).toMatchObject([{ fields }]);
    expect(getPageIndexes(invoices[0])).toEqual([0, 1]);
  });

  test('A sales list before its invoice is previewed after it', async () => {
    const salesList = drawTextDocument('销售货物或者提供应税劳务、服务清单', quotedLines);
    const invoices = await recognizeFile(await renderTextPdf([salesList, drawing]));
    expect(invoices.map(getPageIndexes)).toEqual([[1, 0]]);
  });

  test('Two railway e-tickets whose titles share a row are read separately', async () => {
    const tickets = [1, 2].map((seed) => createSampleInvoice('train_electronic', { seed }));
    const bytes = await renderTextPdf([arrangeInGrid(tickets.map(drawSampleInvoice), 2)]);
    expect(await recognizeFields(bytes)).toEqual(tickets.map((ticket) => ticket.fields));
  });

  test.each(['train_electronic', 'digital_ordinary'])(
    'A %s under a trip list on the same page is read',
    async (template) => {
      const sample = createSampleInvoice(template);
      const page = arrangeInGrid(
        [drawTextDocument('出行行程单', []), drawSampleInvoice(sample)],
        1,
      );
      expect(await recognizeFields(await renderTextPdf([page]))).toEqual([sample.fields]);
    },
  );

  test.each([
    ['repeats', 30],
    ['omits', 0],
  ])('The total is read from a last page that %s the header', async (_name, headerHeight) => {
    const totalY = drawing.form.find(({ text }) => text?.startsWith('价税合计')).y - 3;
    const selectRows = (predicate) => ({
      ...drawing,
      form: drawing.form.filter(predicate),
      values: drawing.values.filter(predicate),
    });
    const pages = [
      selectRows(({ y }) => y < totalY),
      selectRows(({ y }) => y < headerHeight || y >= totalY),
    ];
    const invoices = await recognizeFile(await renderTextPdf(pages));
    expect(invoices).toMatchObject([{ fields, boxes: { totalAmount: { pageIndex: 1 } } }]);
  });

  test('A trip list in the same file as its invoice is not a second invoice', async () => {
    const tripList = drawTextDocument('出行行程单', [
      '快车 03-07 09:12 云栖小镇 至 杭州东站 18.4公里 46.20元',
    ]);
    expect(await recognizeFields(await renderTextPdf([tripList, drawing]))).toEqual([fields]);
  });

  test('A document over 100 pages is rejected', async () => {
    const bytes = await renderTextPdf(Array(101).fill(drawTextDocument('', [])));
    await expect(recognizeFile(bytes)).rejects.toMatchObject({ code: 'too_many_pages' });
  });
});

describe('attached records', () => {
  const ticket = createSampleInvoice('train_electronic', { totalAmount: 10_900 });
  const renderTicket = (attachment) => renderTextPdf([drawSampleInvoice(ticket)], { attachment });

  test('The tax of a railway e-ticket comes from its attachment', async () => {
    expect(await recognizeFields(await renderTicket(renderXml(ticket)))).toEqual([
      getRecordFields(ticket),
    ]);
  });

  test('A total on which page and attachment disagree has low confidence', async () => {
    const attachment = renderXml(createSampleInvoice('train_electronic', { totalAmount: 900 }));
    const [invoice] = await recognizeFile(await renderTicket(attachment));
    expect(invoice.fields.totalAmount).toBe(900);
    expect(getLowConfidenceFields(invoice.confidence)).toEqual(['totalAmount']);
  });

  test('An attachment that is not XML is ignored', async () => {
    expect(await recognizeFields(await renderTicket(Buffer.from('3082a1')))).toEqual([
      ticket.fields,
    ]);
  });

  test('A page without text is read from its attachment', async () => {
    const bytes = await renderTextPdf([drawTextDocument('', [])], {
      attachment: renderXml(ticket),
    });
    expect(await recognizeFields(bytes)).toEqual([getRecordFields(ticket)]);
  });
});

describe('pages without usable text', () => {
  test('A scan is recognized from its image and not from its hidden text', async () => {
    const options = { photo: await renderPhoto(samples[0]), isTextInvisible: true };
    expect(await recognizeFields(await renderTextPdf([drawings[1]], options))).toMatchObject([
      keyFields,
    ]);
  });

  test('A page whose text layer is garbage is recognized from its image', async () => {
    const { values } = drawTextDocument('', Array(4).fill('!"#$%&ABCDEFGHIJ'));
    const bytes = await renderTextPdf([{ ...drawing, form: [], values }], {
      photo: await renderPhoto(samples[0]),
    });
    expect(await recognizeFields(bytes)).toMatchObject([keyFields]);
  });
});

describe('other documents', () => {
  const unknownLayout = drawTextDocument('会员服务发票', [
    '发票号码：A-17',
    '感谢惠顾，请妥善保管本凭据，遗失不补，涂改无效。',
  ]);

  test.each([
    '出行—行程单',
    '收费公路通行费电子票据汇总单',
    '云栖酒店结账单',
    '增值税电子普通发票汇总单',
    '尊敬的客户',
    'ETC通行记录',
    '网上银行电子回单',
    '电子客票行程单',
    '增值税专用发票开票申请表',
  ])('A page titled %s is no invoice although it quotes one', async (title) => {
    const bytes = await renderTextPdf([drawTextDocument(title, quotedLines)]);
    await expect(recognizeFile(bytes)).rejects.toMatchObject({ code: 'no_invoice' });
  });

  test.each(['本单据不作为报销凭证', '尊敬的客户：', '序号 发票号码 开票日期 金额'])(
    'A page with the line %s is no invoice although its title mentions one',
    async (line) => {
      const bytes = await renderTextPdf([drawTextDocument('您的电子发票', [line, ...quotedLines])]);
      await expect(recognizeFile(bytes)).rejects.toMatchObject({ code: 'no_invoice' });
    },
  );

  test('With allowUnrecognized, a bill gives an empty invoice with all its pages', async () => {
    const bytes = await renderTextPdf(Array(2).fill(drawTextDocument('结账单', quotedLines)));
    const invoices = await recognizeFile(bytes, { allowUnrecognized: true });
    expect(invoices).toMatchObject([{ fields: EMPTY_INVOICE_FIELDS }]);
    expect(getPageIndexes(invoices[0])).toEqual([0, 1]);
  });

  test('An invoice whose remark mentions a bill is an invoice', async () => {
    const sample = createSampleInvoice('digital_ordinary', { remark: '三月账单，详见行程单' });
    expect(await recognizeFields(await renderPdf(sample))).toEqual([sample.fields]);
  });

  test('An invoice in an unknown layout gives an empty invoice', async () => {
    expect(await recognizeFields(await renderTextPdf([unknownLayout]))).toEqual([
      EMPTY_INVOICE_FIELDS,
    ]);
  });

  test('An invoice in an unknown layout is kept beside a recognized one', async () => {
    const bytes = await renderTextPdf([unknownLayout, drawing]);
    expect(await recognizeFields(bytes)).toEqual([EMPTY_INVOICE_FIELDS, fields]);
  });
});
