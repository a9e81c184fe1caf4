import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';

import { colors } from '@/theme/tokens';

/** Returns `RefreshControl` props whose spinner shows only for a refresh that the user started. */
export function useRefresh(refetch?: () => Promise<unknown>) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = () => {
    // An offline refetch stays pending until the connection returns.
    if (!refetch || !onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void refetch().finally(() => setIsRefreshing(false));
  };
  return {
    refreshing: isRefreshing,
    onRefresh: startRefresh,
    tintColor: colors.muted,
    colors: [colors.accent],
    progressBackgroundColor: colors.raised,
  };
}
