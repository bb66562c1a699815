import { View } from 'react-native';

import { commonTranslations, useTranslations } from '@/i18n';
import { RADIUS, SHADOWS, SPACING, createStyles, useTheme, type Tone } from '@/theme';

import { Button } from './button';
import { Icon, type IconName } from './icon';
import { IconButton } from './icon-button';
import { Text } from './text';

import type { ToastOptions } from './toast';
import type { ReactNode } from 'react';

const ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
  info: 'information-circle',
  neutral: 'information-circle',
};

interface ToastCardProps extends ToastOptions {
  isPersistent: boolean;
  onClose: () => void;
}

export function ToastCard({
  message,
  tone = 'success',
  action,
  isPersistent,
  onClose,
}: ToastCardProps): ReactNode {
  const styles = useStyles();
  const toneColor = useTheme().colors[tone];
  const t = useTranslations(commonTranslations);

  return (
    <View role="status" style={[styles.card, { borderColor: toneColor }]}>
      <Icon name={ICONS[tone]} color={toneColor} />
      <Text variant="calloutMedium" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          label={action.label}
          onPress={() => {
            onClose();
            action.onPress();
          }}
        />
      )}
      {isPersistent && <IconButton icon="close" label={t('close')} onPress={onClose} />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.toast,
  },
  message: { flex: 1, paddingVertical: SPACING.md, paddingHorizontal: SPACING.sm },
}));
