import { Keyboard } from 'react-native';
import { KeyboardController, KeyboardStickyView } from 'react-native-keyboard-controller';

import { Button } from '@/components/button';
import { Text } from '@/components/text';
import { commonTranslations, useTranslations } from '@/i18n';
import { createStyles, SPACING } from '@/theme';

import { useWarningStepper } from '../../hooks/use-warning-stepper';
import { reviewTranslations } from '../../translations';

import type { ReactNode } from 'react';

export const KEYBOARD_BAR_HEIGHT = 48;

/** Sits above the keyboard, since number pads have no Next or Done key on iOS. */
export function KeyboardBar(): ReactNode {
  const styles = useStyles();
  const t = useTranslations(reviewTranslations);
  const tCommon = useTranslations(commonTranslations);
  const stepper = useWarningStepper();
  return (
    <KeyboardStickyView style={styles.bar}>
      <Text variant="calloutMedium" color="warning" numberOfLines={1} style={styles.message}>
        {stepper?.message}
      </Text>
      <Button
        variant="text"
        label={t('next')}
        onPress={stepper?.focusNextWarning ?? (() => KeyboardController.setFocusTo('next'))}
      />
      <Button variant="text" label={tCommon('done')} onPress={() => Keyboard.dismiss()} />
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    minHeight: KEYBOARD_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  message: { flex: 1 },
}));
