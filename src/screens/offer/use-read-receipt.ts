import { focusManager } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useSyncExternalStore } from 'react';

import { useIsOnline } from '@/hooks/use-is-online';
import { useMarkThreadRead } from '@/services/trades/thread-queries';

/** Marks the thread as read up to `sequence` while it is on screen. */
export function useReadReceipt(offerId: string, sequence: number | undefined): void {
  const { mutate: markRead } = useMarkThreadRead(offerId);
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const isScreenFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (sequence && isAppActive && isScreenFocused && isOnline) markRead(sequence);
  }, [sequence, isAppActive, isScreenFocused, isOnline, markRead]);
}
