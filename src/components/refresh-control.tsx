import { onlineManager } from '@tanstack/react-query';
import { useState } from 'react';
import { RefreshControl as NativeRefreshControl, type RefreshControlProps } from 'react-native';

import { colors } from '@/constants/theme';

interface Props extends Omit<RefreshControlProps, 'refreshing' | 'onRefresh'> {
  onRefresh: () => Promise<unknown>;
}

/** Spins for the user's own pull only, never for a background refetch. */
export function RefreshControl({ onRefresh, ...props }: Props) {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function refreshContent() {
    // An offline refetch is paused, and its promise stays pending until the network returns.
    if (!onlineManager.isOnline()) return;
    setIsRefreshing(true);
    void onRefresh().finally(() => setIsRefreshing(false));
  }

  return (
    <NativeRefreshControl
      refreshing={isRefreshing}
      onRefresh={refreshContent}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...props}
    />
  );
}
