import { isRedInvoice } from '@shipiao/domain';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { SPACING } from '@/theme';

import { ConfirmFieldButton } from './confirm-field-button';
import { LockIcon } from './lock-icon';
import { getTextInputProps } from './text-input-props';
import { useFieldTexts } from '../../hooks/use-field-texts';
import { useFieldValue } from '../../hooks/use-field-value';
import { useReviewContext } from '../../hooks/use-review-context';
import {
  formatLengthCounter,
  groupIdentifier,
  groupTypedIdentifier,
} from '../../model/identifier-format';

import type { TextFieldName } from '../../model/field-groups';
import type { ReactNode } from 'react';

export function ReviewTextField({ name }: { name: TextFieldName }): ReactNode {
  const { fields, invoice, lockedFields, setActiveField, registerInput } = useReviewContext();
  const texts = useFieldTexts(name);
  const [value, setValue] = useFieldValue(name);
  const isLocked = lockedFields.includes(name);
  const isGrouped = name === 'invoiceCode' || name === 'invoiceNumber';

  const unit = name === 'taxRate' && (
    <Text color="textSecondary" style={!texts.warning && styles.unit}>
      %
    </Text>
  );
  const accessories = texts.warning ? (
    <>
      {unit}
      <ConfirmFieldButton name={name} />
    </>
  ) : (
    unit
  );

  return (
    <TextField
      {...texts}
      {...getTextInputProps(name, fields.type, isRedInvoice(invoice))}
      ref={(input) => registerInput(name, input)}
      value={value}
      counter={formatLengthCounter(name, fields.type, value)}
      editable={!isLocked}
      trailing={isLocked ? <LockIcon /> : accessories}
      autoComplete="off"
      autoCorrect={false}
      onChangeText={(text) => setValue(isGrouped ? groupTypedIdentifier(text, value) : text)}
      onFocus={() => setActiveField(name)}
      onBlur={() => isGrouped && setValue(groupIdentifier(value))}
    />
  );
}

const styles = StyleSheet.create({ unit: { paddingRight: SPACING.md } });
