import { defineTranslations } from '@/i18n';

export const crashTranslations = defineTranslations('crash', {
  en: {
    title: 'Something went wrong',
    message: 'Your invoices and queued uploads are safe.',
  },
  zh: {
    title: '出了点问题',
    message: '您的发票和待上传的文件都还在。',
  },
});
