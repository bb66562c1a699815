import { defineTranslations } from '@/i18n';

export const viewerTranslations = defineTranslations('viewer', {
  en: {
    title: 'Full-screen preview',
    page: 'Page {{number}} of {{total}}',
    previousPage: 'Previous page',
    nextPage: 'Next page',
    rotate: 'Rotate',
  },
  zh: {
    title: '全屏预览',
    page: '第 {{number}} 页，共 {{total}} 页',
    previousPage: '上一页',
    nextPage: '下一页',
    rotate: '旋转',
  },
});
