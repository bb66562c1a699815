import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Icon } from '@/components/icon';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { commonTranslations, useTranslations } from '@/i18n';
import { RADIUS, SPACING, createStyles, useTheme } from '@/theme';

import { ScanButton } from './scan-button';

import type { TabItem } from './tabs';
import type { ReactNode } from 'react';

export function Sidebar({ items }: { items: TabItem[] }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const t = useTranslations(commonTranslations);

  return (
    <SafeAreaView edges={['top', 'bottom', 'left']} style={styles.sidebar}>
      <Text variant="title" style={styles.appName}>
        {t('appName')}
      </Text>
      <View role="tablist" style={styles.tabs}>
        {items.map(({ label, icon, isActive, onPress }) => {
          const color = isActive ? 'accent' : 'textSecondary';
          return (
            <Touchable
              key={label}
              role="tab"
              aria-label={label}
              aria-selected={isActive}
              onPress={onPress}
              style={[styles.tab, isActive && styles.activeTab]}
            >
              <Icon name={icon} size={24} color={colors[color]} />
              <Text variant="bodyMedium" color={color}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.scanSlot}>
        <ScanButton size={64} />
      </View>
    </SafeAreaView>
  );
}

const useStyles = createStyles(({ colors, tones }) => ({
  sidebar: {
    width: '24%',
    maxWidth: 280,
    gap: SPACING.sm,
    padding: SPACING.md,
    borderRightWidth: 1,
    borderRightColor: colors.divider,
    backgroundColor: colors.surface,
  },
  appName: { paddingVertical: SPACING.md, paddingHorizontal: SPACING.lg },
  tabs: { flex: 1, gap: SPACING.xs },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.md,
  },
  activeTab: { backgroundColor: tones.accent.background },
  scanSlot: { alignItems: 'center', paddingBottom: SPACING.md },
}));
