import type { Feature } from '@/services/account/feature';

export const alertsFeature: Feature = {};
