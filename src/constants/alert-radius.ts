export const MIN_RADIUS_KM = 1;
export const MAX_RADIUS_KM = 50;
