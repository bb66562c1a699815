import BottomSheet, { BottomSheetView } from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, View, useWindowDimensions } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { commonTranslations, useTranslations } from '@/i18n';
import { DURATION_MS, RADIUS, SPACING, createStyles } from '@/theme';

import { IconButton } from './icon-button';
import { SheetBackdrop } from './sheet-backdrop';
import { Text } from './text';

const ANIMATION_CONFIG = { duration: DURATION_MS.normal, easing: Easing.out(Easing.cubic) };
const MAX_WIDTH = 560;
// Larger than the touch slop, so content that can scroll takes the gesture before the sheet does.
const DRAG_THRESHOLD = 20;

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** A pinned row below the scrolling content. */
  footer?: ReactNode;
  /** Keeps the sheet at its maximum height, for content that changes size as the user types. */
  isFullHeight?: boolean;
  /** Set to false if the children have their own scroll view and padding. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function SheetPanel({
  isVisible,
  title,
  onClose,
  footer,
  isFullHeight,
  isScrollable = true,
  scrollRef,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const t = useTranslations(commonTranslations);
  const sheetRef = useRef<BottomSheet>(null);
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  const maxHeight = useWindowDimensions().height - insets.top - SPACING.xxxl;
  const paddingBottom = Math.max(keyboardHeight, insets.bottom);

  useEffect(() => {
    Keyboard.dismiss();
    // expand() does nothing before the first layout. It reopens a sheet that is still closing.
    if (isVisible) sheetRef.current?.expand();
    else sheetRef.current?.close();
  }, [isVisible]);

  return (
    <BottomSheet
      ref={sheetRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enablePanDownToClose
      enableOverDrag={false}
      // Also removes the padding below the sheet, into which a browser would scroll on focus.
      overDragResistanceFactor={0}
      activeOffsetY={[-DRAG_THRESHOLD, DRAG_THRESHOLD]}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      onClose={isVisible ? onClose : undefined}
    >
      <BottomSheetView>
        <View
          aria-hidden={!isVisible}
          style={[
            styles.panel,
            { maxHeight, paddingBottom },
            isFullHeight && { height: maxHeight },
            !isVisible && styles.closing,
          ]}
        >
          <View style={styles.grabber} />
          <View style={styles.titleRow}>
            <Text role="heading" variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('close')} color="textSecondary" onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView
              ref={scrollRef}
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </BottomSheetView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panel: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: RADIUS.xl,
    borderTopRightRadius: RADIUS.xl,
    backgroundColor: colors.surface,
  },
  closing: { pointerEvents: 'none' },
  grabber: {
    width: 36,
    height: 4,
    alignSelf: 'center',
    marginTop: SPACING.sm,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1 },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs },
  footer: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
