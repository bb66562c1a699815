import { View } from 'react-native';

import { Sheet } from '@/components/sheet';
import { SheetRow } from '@/components/sheet-row';
import { useTranslations } from '@/i18n';

import { exportTranslations } from '../translations';

import type { ExportScope } from '../hooks/use-export-scopes';
import type { ReactNode } from 'react';

interface ScopeSheetProps {
  isVisible: boolean;
  scopes: ExportScope[];
  selectedId: string;
  onSelect: (scopeId: string) => void;
  onClose: () => void;
}

export function ScopeSheet({
  isVisible,
  scopes,
  selectedId,
  onSelect,
  onClose,
}: ScopeSheetProps): ReactNode {
  const t = useTranslations(exportTranslations);
  return (
    <Sheet isVisible={isVisible} title={t('invoiceSet')} onClose={onClose}>
      <View>
        {scopes.map(({ id, label, icon, invoices }) => (
          <SheetRow
            key={id}
            label={label}
            icon={icon}
            value={String(invoices.length)}
            isChecked={id === selectedId}
            onPress={() => {
              onSelect(id);
              onClose();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
