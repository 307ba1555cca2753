import { useState } from 'react';

/** Returns list props. The spinner appears only for a pull, never for a background refetch. */
export function usePullToRefresh(refreshData: () => Promise<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    onRefresh: () => {
      setIsRefreshing(true);
      void refreshData().finally(() => setIsRefreshing(false));
    },
  };
}
