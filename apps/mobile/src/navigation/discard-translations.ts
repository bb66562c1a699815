import { defineTranslations } from '@/i18n';

export const discardTranslations = defineTranslations('discard', {
  en: { title: 'Discard your changes?', discard: 'Discard', keep: 'Keep' },
  zh: { title: '放弃未保存的修改？', discard: '放弃', keep: '保留' },
});
