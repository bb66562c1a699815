import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { TabHeader } from '@/components/tab-header';
import { commonTranslations, useTranslations } from '@/i18n';
import { SPACING } from '@/theme';

import { SelectAllButton } from './select-all-button';
import { SelectionTitle } from './selection-title';
import { invoiceListTranslations } from '../list-translations';

import type { InvoiceSelection } from '../hooks/use-invoice-selection';
import type { Invoice } from '@shipiao/domain';
import type { ReactNode } from 'react';

export interface SelectionHeaderProps {
  selection: InvoiceSelection;
  visibleInvoices: readonly Invoice[];
  selectedInvoices: readonly Invoice[];
}

export function InvoicesHeader({
  selection,
  visibleInvoices,
  selectedInvoices,
}: SelectionHeaderProps): ReactNode {
  const t = useTranslations(invoiceListTranslations);
  const tCommon = useTranslations(commonTranslations);

  if (selection.isActive) {
    return (
      <TabHeader>
        <View style={styles.selectionRow}>
          <Button variant="text" label={tCommon('cancel')} onPress={selection.stop} />
          <SelectionTitle invoices={selectedInvoices} />
          <SelectAllButton selection={selection} invoices={visibleInvoices} />
        </View>
      </TabHeader>
    );
  }
  return (
    <TabHeader title={t('title')}>
      <IconButton
        icon="download-outline"
        label={t('import')}
        onPress={() => router.navigate('/import')}
      />
      <Button
        variant="text"
        label={t('selection.start')}
        disabled={visibleInvoices.length === 0}
        onPress={() => selection.start()}
        style={styles.selectButton}
      />
    </TabHeader>
  );
}

// Negative margins align the labels of text buttons with the gutter.
const styles = StyleSheet.create({
  selectionRow: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: -SPACING.md,
  },
  selectButton: { marginRight: -SPACING.md },
});
