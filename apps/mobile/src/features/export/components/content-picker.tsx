import { EXPORT_CONTENTS, type ExportContent } from '@shipiao/domain';
import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon, type IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { RowLabel } from '@/components/row-label';
import { useTranslations } from '@/i18n';
import { SPACING, createStyles, useTheme } from '@/theme';

import { exportTranslations } from '../translations';

import type { ReactNode } from 'react';

const CONTENT_ICONS: Record<ExportContent, IconName> = {
  originals: 'documents-outline',
  certificates: 'shield-checkmark-outline',
  passenger_deduction: 'train-outline',
  vat_deduction: 'grid-outline',
};

interface ContentPickerProps {
  value: ExportContent;
  onChange: (content: ExportContent) => void;
}

export function ContentPicker({ value, onChange }: ContentPickerProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(exportTranslations);

  return (
    <View role="radiogroup" aria-label={t('content')} style={styles.group}>
      {EXPORT_CONTENTS.map((content) => {
        const isChecked = content === value;
        const label = t(`contents.${content}`);
        const description = t(`contentDescriptions.${content}`);
        return (
          <Card
            key={content}
            role="radio"
            aria-label={label}
            aria-checked={isChecked}
            accessibilityHint={description}
            isCompact
            onPress={() => onChange(content)}
            style={[styles.card, isChecked && styles.checkedCard]}
          >
            <IconTile icon={CONTENT_ICONS[content]} />
            <RowLabel label={label} description={description} />
            <Icon
              name={isChecked ? 'radio-button-on' : 'radio-button-off'}
              size={24}
              color={isChecked ? colors.accent : colors.controlBorder}
            />
          </Card>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  group: { gap: SPACING.sm },
  card: { flexDirection: 'row', alignItems: 'center' },
  checkedCard: { borderColor: colors.accent },
}));
