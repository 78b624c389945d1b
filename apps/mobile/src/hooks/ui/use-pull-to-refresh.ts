import { useState } from 'react';
import { colors } from '@/constants/theme';

/** Props for a RefreshControl that spins for a pull, but not for a background refetch. */
export function usePullToRefresh(refresh?: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
    tintColor: colors.accentBright,
    colors: [colors.accentBright],
  };
}
