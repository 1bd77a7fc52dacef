import * as Location from 'expo-location';

import { COVERAGE_BOUNDS, isWithinBounds, snapToGrid, type Position } from '@/lib/geo';

export type PositionResult =
  | { status: 'granted'; position: Position }
  | { status: 'denied' | 'unavailable' | 'outside_coverage' };

/** Positions are snapped to the grid here, so no other module sees exact coordinates. */
export interface LocationAdapter {
  /** Shows the permission prompt if the user has not answered it yet. */
  requestPosition(): Promise<PositionResult>;
  /** Never prompts: the status is `denied` unless the permission is already granted. */
  getPosition(): Promise<PositionResult>;
}

const MAX_POSITION_AGE_MS = 120_000;
const POSITION_TIMEOUT_MS = 10_000;

/** Resolves to null on a timeout: indoors, the platform can wait for a fix indefinitely. */
async function getCurrentLocation(canPrompt: boolean): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<null>((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
  });
  const location = Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Balanced,
    // Android otherwise asks to switch location services on, at every read.
    mayShowUserSettingsDialog: canPrompt,
  });
  return Promise.race([location, timeout]).finally(() => clearTimeout(timer));
}

async function readPosition({ canPrompt }: { canPrompt: boolean }): Promise<PositionResult> {
  const permission = canPrompt
    ? await Location.requestForegroundPermissionsAsync()
    : await Location.getForegroundPermissionsAsync();
  if (!permission.granted) return { status: 'denied' };

  // Both calls reject when location services are switched off.
  const location = await Location.getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS })
    .then((recentLocation) => recentLocation ?? getCurrentLocation(canPrompt))
    .catch(() => null);
  if (!location) return { status: 'unavailable' };

  const position = snapToGrid({ lat: location.coords.latitude, lng: location.coords.longitude });
  return isWithinBounds(position, COVERAGE_BOUNDS)
    ? { status: 'granted', position }
    : { status: 'outside_coverage' };
}

export const nativeLocation: LocationAdapter = {
  requestPosition: () => readPosition({ canPrompt: true }),
  getPosition: () => readPosition({ canPrompt: false }),
};
