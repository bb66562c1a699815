export * from './common-translations';
export * from './define-translations';
export * from './error-messages';
export { useLanguage, useLanguageSync } from './i18n-instance';
export * from './use-date-formatter';
