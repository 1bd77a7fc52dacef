import type { Feature } from '@/services/account/feature';

export const correctionsFeature: Feature = {};
