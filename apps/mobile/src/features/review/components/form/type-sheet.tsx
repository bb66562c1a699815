import { INVOICE_TYPES, type InvoiceType } from '@shipiao/domain';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TypeTile } from '@/features/invoices/components/type-tile';
import { invoiceTranslations } from '@/features/invoices/translations';
import { useTranslations } from '@/i18n';
import { createStyles, SPACING } from '@/theme';

import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

interface TypeSheetProps {
  isVisible: boolean;
  selectedType: InvoiceType;
  onSelect: (type: InvoiceType) => void;
  onClose: () => void;
}

export function TypeSheet({ selectedType, onSelect, ...sheetProps }: TypeSheetProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(reviewTranslations);
  const tInvoice = useTranslations(invoiceTranslations);
  return (
    <Sheet {...sheetProps} title={t('fields.type')}>
      <View role="radiogroup" style={styles.grid}>
        {INVOICE_TYPES.map((type) => (
          <Card
            key={type}
            isCompact
            role="radio"
            aria-label={tInvoice(`types.${type}`)}
            aria-checked={type === selectedType}
            style={[styles.option, type === selectedType && styles.selected]}
            onPress={() => onSelect(type)}
          >
            <TypeTile type={type} size={36} />
            <Text variant="calloutMedium">{tInvoice(`types.${type}`)}</Text>
          </Card>
        ))}
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  option: { flexGrow: 1, flexBasis: '40%', gap: SPACING.sm },
  selected: { borderColor: colors.accent, backgroundColor: tones.accent.background },
}));
