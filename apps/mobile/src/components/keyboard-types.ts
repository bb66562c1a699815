import { getLocales } from 'expo-localization';
import { Platform, type KeyboardTypeOptions } from 'react-native';

/** These keyboard types bypass a Chinese input method, which would turn letters into hanzi. */
export const ALPHANUMERIC_INPUT_PROPS = {
  keyboardType: Platform.OS === 'android' ? 'visible-password' : 'ascii-capable',
  autoCapitalize: 'characters',
  autoCorrect: false,
} as const;

/** The decimal pad of iOS has no minus sign, and no period in regions with a decimal comma. */
export function getDecimalKeyboardType({ allowsNegative = false } = {}): KeyboardTypeOptions {
  if (Platform.OS !== 'ios') return allowsNegative ? 'numeric' : 'decimal-pad';
  const hasDecimalComma = getLocales()[0].decimalSeparator === ',';
  return allowsNegative || hasDecimalComma ? 'numbers-and-punctuation' : 'decimal-pad';
}
