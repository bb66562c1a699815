import { defineTranslations } from '@/i18n';

export const documentTranslations = defineTranslations('documents', {
  en: {
    title: 'Preview',
    print: 'Print',
    share: 'Share',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    enlargeHint: 'Opens the page full screen',
  },
  zh: {
    title: '预览',
    print: '打印',
    share: '分享',
    page: '第 {{pageNumber}} 页，共 {{pageCount}} 页',
    enlargeHint: '全屏查看此页',
  },
});
