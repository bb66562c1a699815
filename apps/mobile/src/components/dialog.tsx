import { useEffect, type ReactNode } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { DURATION_MS, RADIUS, SHADOWS, SPACING, createStyles } from '@/theme';

import { ModalLayer } from './modal-layer';
import { Text } from './text';

const ENTER_ANIMATION = FadeIn.duration(DURATION_MS.fast);

interface DialogProps {
  isVisible: boolean;
  title: string;
  message?: string;
  onClose: () => void;
  actions: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  isVisible,
  title,
  message,
  onClose,
  actions,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();

  useEffect(() => {
    if (isVisible) Keyboard.dismiss();
  }, [isVisible]);

  if (!isVisible) return null;
  return (
    <ModalLayer label={title} onRequestClose={onClose}>
      <Animated.View entering={ENTER_ANIMATION} style={styles.overlay}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={styles.dialog}>
          <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            <Text role="heading" variant="section">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="textSecondary">
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
          <View style={styles.actions}>{actions}</View>
        </View>
      </Animated.View>
    </ModalLayer>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xxl,
    backgroundColor: colors.overlay,
  },
  dialog: {
    width: '100%',
    maxWidth: 400,
    maxHeight: '80%',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.lg,
    backgroundColor: colors.card,
    boxShadow: SHADOWS.toast,
  },
  content: { gap: SPACING.sm, padding: SPACING.xs },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', gap: SPACING.sm },
}));
