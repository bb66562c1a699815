import { defineTranslations } from '@/i18n';

export const buyerProfileTranslations = defineTranslations('buyerProfiles', {
  en: {
    heading: 'Buyer profiles',
    purpose: 'Verified invoices are checked against these titles and tax IDs',
    add: 'Add buyer profile',
    edit: 'Edit buyer profile',
    title: 'Buyer title',
    taxId: 'Tax ID',
    checksumWarning: 'This tax ID may have a typo. Please check it.',
    default: 'Default',
    makeDefault: 'Use as default',
    confirmDelete: 'Delete {{title}}?',
    deleteEffect: 'Invoices will no longer be checked against it.',
  },
  zh: {
    heading: '发票抬头',
    purpose: '用于核对已验真发票的抬头和税号',
    add: '添加发票抬头',
    edit: '编辑发票抬头',
    title: '抬头名称',
    taxId: '纳税人识别号',
    checksumWarning: '税号可能有误，请核对。',
    default: '默认',
    makeDefault: '设为默认',
    confirmDelete: '删除“{{title}}”？',
    deleteEffect: '之后不再用它核对发票。',
  },
});
