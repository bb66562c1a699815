import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { InvoiceRow } from '@/features/invoices/components/invoice-row';
import { useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { exportTranslations, type ExclusionReason } from '../translations';

import type { Invoice } from '@shipiao/domain';

// A sheet is not virtualized, and one reason can apply to thousands of invoices.
const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_INCREMENT = 25;

interface ExclusionGroupProps {
  reason: ExclusionReason;
  invoices: Invoice[];
  onPressInvoice: (invoice: Invoice) => void;
}

export function ExclusionGroup({
  reason,
  invoices,
  onPressInvoice,
}: ExclusionGroupProps): ReactNode {
  const t = useTranslations(exportTranslations);
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);

  return (
    <View style={styles.group}>
      <Text role="heading" variant="calloutMedium" color="textSecondary">
        {`${t(`reasons.${reason}`)} · ${invoices.length}`}
      </Text>
      {invoices.slice(0, rowCount).map((invoice) => (
        <InvoiceRow key={invoice.id} invoice={invoice} onPress={onPressInvoice} />
      ))}
      {invoices.length > rowCount && (
        <Button
          label={t('exclusions.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + ROW_COUNT_INCREMENT)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: SPACING.sm } });
