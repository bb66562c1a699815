import { Platform } from 'react-native';

import { isTicketType, type TextFieldName } from '../../model/field-groups';

import type { TextFieldProps } from '@/components/text-field';
import type { InvoiceType } from '@shipiao/domain';

// These keyboard types bypass a Chinese input method, which would turn letters into hanzi.
const ALPHANUMERIC_PROPS = {
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  autoCapitalize: 'characters',
} as const;

/** `allowsNegative` selects a keypad with a minus sign, for the amounts of a red invoice. */
export function getTextInputProps(
  name: TextFieldName,
  type: InvoiceType,
  allowsNegative: boolean,
): Partial<TextFieldProps> {
  switch (name) {
    case 'totalAmount':
    case 'amountExclTax':
    case 'taxAmount':
    case 'fareAmount':
    case 'fuelSurcharge': {
      const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
      const keyboardType = allowsNegative ? signedKeyboardType : 'decimal-pad';
      return { keyboardType, prefix: '¥', isLarge: name === 'totalAmount' };
    }
    case 'taxRate':
      return { keyboardType: 'decimal-pad' };
    case 'invoiceCode':
    case 'invoiceNumber':
    case 'checkCodeLast6':
      return isTicketType(type) ? ALPHANUMERIC_PROPS : { keyboardType: 'number-pad' };
    case 'sellerTaxId':
    case 'buyerTaxId':
      return ALPHANUMERIC_PROPS;
    default:
      return {};
  }
}
