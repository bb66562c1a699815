import { defineTranslations } from '@/i18n';

export const documentTranslations = defineTranslations('documents', {
  en: {
    title: 'Preview',
    print: 'Print',
    share: 'Share',
    page: 'Page {{pageNumber}} of {{pageCount}}',
    enlargeHint: 'Opens the page full screen',
    fullScreen: 'Full-screen preview',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    rotate: 'Rotate',
  },
  zh: {
    title: '预览',
    print: '打印',
    share: '分享',
    page: '第 {{pageNumber}} 页，共 {{pageCount}} 页',
    enlargeHint: '全屏查看此页',
    fullScreen: '全屏预览',
    previousPage: '上一页',
    nextPage: '下一页',
    rotate: '旋转',
  },
});
