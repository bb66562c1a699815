import { View } from 'react-native';

import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { createStyles, EMPHASIS_BORDER_WIDTH, SPACING, useTheme } from '@/theme';

import { ConfirmFieldButton } from './confirm-field-button';
import { useFieldTexts } from '../../hooks/use-field-texts';

import type { InvoiceFieldName } from '@shipiao/domain';
import type { ReactNode } from 'react';

interface WarningCardProps {
  name: InvoiceFieldName;
  children: ReactNode;
}

/** Frames a field that is not a text input, and highlights it like one when it has a warning. */
export function WarningCard({ name, children }: WarningCardProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { warning } = useFieldTexts(name);
  return (
    <Card isCompact style={Boolean(warning) && styles.highlighted}>
      {children}
      {warning ? (
        <View style={styles.warning}>
          <Icon name="alert-circle" size={16} color={colors.warning} />
          <Text variant="caption" color="warning" style={styles.message}>
            {warning}
          </Text>
          <ConfirmFieldButton name={name} />
        </View>
      ) : null}
    </Card>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  highlighted: {
    gap: 0,
    paddingBottom: 0,
    borderWidth: EMPHASIS_BORDER_WIDTH,
    borderColor: colors.warning,
    backgroundColor: tones.warning.background,
  },
  warning: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    marginRight: -SPACING.md,
  },
  message: { flex: 1 },
}));
