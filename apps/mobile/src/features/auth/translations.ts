import { defineTranslations } from '@/i18n';

export const authTranslations = defineTranslations('auth', {
  en: {
    tagline: 'Scan, verify and claim your invoices',
    signInWithApple: 'Sign in with Apple',
    appleFailed: 'Apple could not complete the sign-in. Try again.',
    sessionExpired: 'You were signed out. Sign in again to continue.',
    waitingFiles_one: '{{count}} shared file will be imported after you sign in.',
    waitingFiles_other: '{{count}} shared files will be imported after you sign in.',
  },
  zh: {
    tagline: '拍照识别，查验归档，一键报销',
    signInWithApple: '通过 Apple 登录',
    appleFailed: 'Apple 登录未能完成，请重试。',
    sessionExpired: '登录已过期，请重新登录。',
    waitingFiles_other: '登录后将导入分享的 {{count}} 个文件。',
  },
});
