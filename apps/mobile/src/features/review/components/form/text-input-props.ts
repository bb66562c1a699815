import { ALPHANUMERIC_INPUT_PROPS, getDecimalKeyboardType } from '@/components/keyboard-types';

import { isTicketType, type TextFieldName } from '../../model/field-groups';

import type { TextFieldProps } from '@/components/text-field';
import type { InvoiceType } from '@shipiao/domain';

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
      const keyboardType = getDecimalKeyboardType({ allowsNegative });
      return { keyboardType, prefix: '¥', isLarge: name === 'totalAmount' };
    }
    case 'taxRate':
      return { keyboardType: getDecimalKeyboardType() };
    case 'invoiceCode':
    case 'invoiceNumber':
    case 'checkCodeLast6':
      return isTicketType(type) ? ALPHANUMERIC_INPUT_PROPS : { keyboardType: 'number-pad' };
    case 'sellerTaxId':
    case 'buyerTaxId':
      return ALPHANUMERIC_INPUT_PROPS;
    default:
      return {};
  }
}
