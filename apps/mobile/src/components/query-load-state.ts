import { onlineManager, type UseQueryResult } from '@tanstack/react-query';

import { ApiError } from '@/services/api/api-error';

import type { LoadState } from './data-boundary';

const OFFLINE_ERROR = new ApiError('network_error');

/** A query that is paused offline with nothing cached counts as failed, not as loading. */
export function getQueryLoadState({ data, error, isPaused, refetch }: UseQueryResult): LoadState {
  const hasData = data !== undefined;
  const loadError = isPaused && !hasData ? OFFLINE_ERROR : error;
  return {
    isLoading: !hasData && loadError === null,
    error: loadError,
    // Offline, a refetch would stay pending until the device reconnects.
    refresh: async () => onlineManager.isOnline() && refetch(),
  };
}
