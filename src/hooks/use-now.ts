import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { MINUTE_MS } from '@/lib/date-format';

// React requires a snapshot that is stable between consecutive reads.
const SNAPSHOT_LIFETIME_MS = 5_000;

const listeners = new Set<() => void>();
let snapshot = Date.now();
let stopTicking: (() => void) | undefined;

function notifyListeners(): void {
  listeners.forEach((listener) => listener());
}

function startTicking(): () => void {
  const interval = setInterval(notifyListeners, MINUTE_MS);
  const appStateSubscription = AppState.addEventListener('change', notifyListeners);
  return () => {
    clearInterval(interval);
    appStateSubscription.remove();
  };
}

function subscribe(listener: () => void): () => void {
  if (listeners.size === 0) stopTicking = startTicking();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopTicking?.();
  };
}

function getSnapshot(): number {
  if (Math.abs(Date.now() - snapshot) >= SNAPSHOT_LIFETIME_MS) snapshot = Date.now();
  return snapshot;
}

/** Returns the Unix time in milliseconds. One timer re-renders every caller each minute. */
export function useNow(): number {
  return useSyncExternalStore(subscribe, getSnapshot);
}

/** Like `useNow`, but re-renders the caller only when the selected value changes. */
export function useNowSelector<Value extends string | number | boolean>(
  select: (now: number) => Value,
): Value {
  return useSyncExternalStore(subscribe, () => select(getSnapshot()));
}
