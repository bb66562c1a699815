import { defineTranslations } from '@/i18n';

export const printingTranslations = defineTranslations('printing', {
  en: {
    title: 'Print merged',
    preparing_one: 'Laying out {{count}} invoice on A4…',
    preparing_other: 'Laying out {{count}} invoices on A4…',
    splitNotice:
      'A print job holds up to {{maxCount}} invoices. Print these {{invoiceCount}} in {{jobCount}} parts.',
    parts: 'Parts',
    emptyTitle: 'Nothing to print',
    emptyMessage: 'Select invoices in the list, then choose Print.',
  },
  zh: {
    title: '合并打印',
    preparing_other: '正在将 {{count}} 张发票排版到 A4 纸…',
    splitNotice: '一次最多 {{maxCount}} 张，这 {{invoiceCount}} 张请分 {{jobCount}} 批打印。',
    parts: '批次',
    emptyTitle: '没有可打印的发票',
    emptyMessage: '请先在列表中选择发票，再点“打印”。',
  },
});
