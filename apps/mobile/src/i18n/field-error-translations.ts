import { defineTranslations } from './define-translations';

import type { FieldErrorCode } from '@shipiao/domain';

export const fieldErrorTranslations = defineTranslations('fieldErrors', {
  en: {
    required: 'This field is required',
    too_long: 'This is too long',
    invalid_date: 'Enter a date such as 2026-03-12',
    invalid_amount: 'Enter an amount such as 1234.50',
    invalid_email: 'Enter one e-mail address, such as name@example.com',
    invalid_tax_rate: 'Enter a rate from 0 to 100',
    invalid_tax_id: 'Tax ID must be 15, 18 or 20 letters and digits',
    invalid_check_code: 'Check code must be 6 digits',
    code_not_10_or_12_digits: 'Invoice code must be 10 or 12 digits',
    code_not_allowed: 'Digital invoices have no invoice code',
    number_not_8_digits: 'Invoice number must be 8 digits',
    number_not_20_digits: 'Invoice number must be 20 digits',
    date_in_future: 'Issue date can’t be in the future',
    total_not_positive: 'Total must be greater than 0',
    sum_mismatch: 'Amount before tax plus tax must equal the total',
  } satisfies Record<FieldErrorCode | 'invalid_email', string>,
  zh: {
    required: '请填写此项',
    too_long: '内容过长',
    invalid_date: '请输入日期，例如 2026-03-12',
    invalid_amount: '请输入金额，例如 1234.50',
    invalid_email: '请输入一个邮箱地址，例如 name@example.com',
    invalid_tax_rate: '请输入 0 到 100 之间的税率',
    invalid_tax_id: '纳税人识别号应为 15、18 或 20 位字母或数字',
    invalid_check_code: '校验码后六位应为 6 位数字',
    code_not_10_or_12_digits: '发票代码应为 10 位或 12 位数字',
    code_not_allowed: '数电发票没有发票代码',
    number_not_8_digits: '发票号码应为 8 位数字',
    number_not_20_digits: '发票号码应为 20 位数字',
    date_in_future: '开票日期不能晚于今天',
    total_not_positive: '金额必须大于 0',
    sum_mismatch: '不含税金额加税额应等于价税合计',
  },
});
