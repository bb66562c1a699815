import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '@/services/connectivity';
import { SPACING } from '@/theme';

import { Content } from './content';
import { ErrorBanner } from './error-banner';
import { ErrorState } from './error-state';
import { OfflineBanner } from './offline-banner';
import { ScrollContent } from './scroll-content';
import { SkeletonList } from './skeleton-list';

import type { ReactNode } from 'react';

export interface LoadState {
  isLoading: boolean;
  error: Error | null;
  refresh: () => Promise<unknown>;
}

interface DataBoundaryProps {
  loadState: LoadState;
  /** True if there is something to show, even from the cache. */
  hasData: boolean;
  emptyState?: ReactNode;
  children: ReactNode;
}

/** The body of a list screen in its loading, error, offline and empty states. */
export function DataBoundary({
  loadState: { isLoading, error, refresh },
  hasData,
  emptyState,
  children,
}: DataBoundaryProps): ReactNode {
  const isOnline = useIsOnline();
  if (isLoading && !hasData) return <SkeletonList />;
  if (error && !hasData) {
    return (
      <ScrollContent>
        <ErrorState error={error} onRetry={refresh} />
      </ScrollContent>
    );
  }

  return (
    <Content>
      {(error || !isOnline) && (
        <View style={styles.banner}>
          {isOnline ? <ErrorBanner error={error} onRetry={refresh} /> : <OfflineBanner />}
        </View>
      )}
      {hasData ? children : <ScrollContent>{emptyState}</ScrollContent>}
    </Content>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
