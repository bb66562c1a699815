import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { invoiceTranslations } from '@/features/invoices/translations';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { FieldAnchor } from './field-anchor';
import { LockIcon } from './lock-icon';
import { TypeSheet } from './type-sheet';
import { WarningCard } from './warning-card';
import { useReviewContext } from '../../hooks/use-review-context';
import { reviewTranslations } from '../../translations';

import type { InvoiceType } from '@shipiao/domain';

export function TypeCard(): ReactNode {
  const t = useTranslations(reviewTranslations);
  const tInvoice = useTranslations(invoiceTranslations);
  const { form, lockedFields, confirmField } = useReviewContext();
  const { value: type, onChange: setType } = useController({
    control: form.control,
    name: 'type',
  }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);

  function selectType(selectedType: InvoiceType): void {
    setIsSheetVisible(false);
    if (selectedType === type) confirmField('type');
    else setType(selectedType);
  }

  return (
    <FieldAnchor name="type">
      <WarningCard name="type">
        <View style={styles.row}>
          <TypeTile type={type} />
          <Text variant="bodyStrong" style={styles.name}>
            {tInvoice(`types.${type}`)}
          </Text>
          {lockedFields.includes('type') ? (
            <View style={styles.accessory}>
              <LockIcon />
            </View>
          ) : (
            <Button
              variant="text"
              label={t('change')}
              accessibilityLabel={t('changeType')}
              onPress={() => setIsSheetVisible(true)}
              style={styles.accessory}
            />
          )}
        </View>
      </WarningCard>
      <TypeSheet
        isVisible={isSheetVisible}
        selectedType={type}
        onSelect={selectType}
        onClose={() => setIsSheetVisible(false)}
      />
    </FieldAnchor>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, marginLeft: SPACING.md },
  accessory: { marginRight: -SPACING.sm },
});
