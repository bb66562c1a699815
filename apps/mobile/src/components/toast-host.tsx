import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { DURATION_MS, SPACING } from '@/theme';

import { ToastCard } from './toast-card';
import { useExitDelay } from './use-exit-delay';

// A footer, and the tab bar with its raised center button, are both at most this high.
const MAX_BOTTOM_BAR_HEIGHT = 80;

const ANIMATION_CONFIG = {
  enter: { type: 'timing', duration: DURATION_MS.slow },
  exit: { type: 'timing', duration: DURATION_MS.normal },
} as const;

/** Shows the toasts of `showToast`. Mount it once, at the root. */
export function ToastHost(): ReactNode {
  const insets = useSafeAreaInsets();
  const [isVisible, setIsVisible] = useState(false);
  // The library keeps a hidden toast mounted, where a screen reader could still reach its action.
  const isMounted = useExitDelay(isVisible);

  const config: ToastConfig = {
    card: ({ props, hide }) =>
      isMounted && (
        <View aria-hidden={!isVisible} style={[styles.frame, !isVisible && styles.closing]}>
          <ToastCard {...props} onClose={hide} />
        </View>
      ),
  };

  const toast = (
    <Toast
      type="card"
      config={config}
      position="bottom"
      bottomOffset={insets.bottom + MAX_BOTTOM_BAR_HEIGHT + SPACING.md}
      animationConfig={ANIMATION_CONFIG}
      onShow={() => setIsVisible(true)}
      onHide={() => setIsVisible(false)}
    />
  );

  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', maxWidth: 480, paddingHorizontal: SPACING.lg },
  closing: { pointerEvents: 'none' },
});
