import type { Feature } from '@/services/account/feature';

export const binderFeature: Feature = {};
