import { Modal, Platform, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

import type { ReactNode } from 'react';

interface ModalLayerProps {
  /** The accessible name. */
  label: string;
  /** Called for Android's back button, VoiceOver's escape gesture and the Escape key. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Covers the whole window, including native modal screens. On iOS a Modal is a presented view
 * controller, which fails to appear while another one is presented or closing. A window overlay
 * has no such limit, so a menu can open a dialog or navigate in the same tap.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  // Both containers are outside the app's root view, so gestures need their own root.
  const content = (
    <GestureHandlerRootView onAccessibilityEscape={onRequestClose} style={styles.root}>
      {children}
    </GestureHandlerRootView>
  );

  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
