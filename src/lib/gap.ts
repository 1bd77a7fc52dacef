const MAX_MODERATE_GAP_PERCENT = 15;

/** Returns the gap to the recommended price in whole percent, rounded half away from zero. */
export function computeGapPercent(priceCents: number, rrpCents: number): number {
  const difference = priceCents - rrpCents;
  const magnitude = Math.floor((Math.abs(difference) * 200 + rrpCents) / (rrpCents * 2));
  return difference < 0 ? 0 - magnitude : magnitude;
}

export function getGapTone(gapPercent: number): 'success' | 'warning' | 'danger' {
  if (gapPercent <= 0) return 'success';
  return gapPercent <= MAX_MODERATE_GAP_PERCENT ? 'warning' : 'danger';
}
