import {
  MAX_ATTACHMENT_MEGABYTES,
  MAX_BULK_INVOICE_COUNT,
  MAX_DAILY_EMAIL_COUNT,
  MAX_DAILY_VERIFICATION_COUNT,
  MAX_UPLOAD_BYTES,
} from '@shipiao/domain';

import { getTranslator, useTranslations, type Translate } from './define-translations';
import { errorTranslations } from './error-translations';
import { fieldErrorTranslations } from './field-error-translations';

const LIMITS = {
  maxUploadMegabytes: MAX_UPLOAD_BYTES / 2 ** 20,
  maxAttachmentMegabytes: MAX_ATTACHMENT_MEGABYTES,
  maxEmailCount: MAX_DAILY_EMAIL_COUNT,
  maxInvoiceCount: MAX_BULK_INVOICE_COUNT,
  maxVerificationCount: MAX_DAILY_VERIFICATION_COUNT,
};

interface ErrorMessages {
  getErrorMessage: (error: unknown) => string;
  getErrorCodeMessage: (code: string) => string;
  /** Returns `code` unchanged if it is not a FieldErrorCode, so forms can set their own text. */
  getFieldErrorMessage: (code: string) => string;
}

function isKeyOf<T extends object>(catalog: T, key: string): key is keyof T & string {
  return Object.hasOwn(catalog, key);
}

function getErrorCode(error: unknown): string {
  return error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
}

function translateErrorCode(t: Translate<typeof errorTranslations>, code: string): string {
  return t(isKeyOf(errorTranslations.en, code) ? code : 'unknown', LIMITS);
}

/** For code outside React. Components use `useErrorMessages`. */
export function translateError(error: unknown): string {
  return translateErrorCode(getTranslator(errorTranslations), getErrorCode(error));
}

export function useErrorMessages(): ErrorMessages {
  const t = useTranslations(errorTranslations);
  const tField = useTranslations(fieldErrorTranslations);

  return {
    getErrorMessage: (error) => translateErrorCode(t, getErrorCode(error)),
    getErrorCodeMessage: (code) => translateErrorCode(t, code),
    getFieldErrorMessage: (code) =>
      isKeyOf(fieldErrorTranslations.en, code) ? tField(code) : code,
  };
}
