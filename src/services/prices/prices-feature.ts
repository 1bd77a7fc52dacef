import type { Feature } from '@/services/account/feature';

import { priceWrite } from './price-write';

export const pricesFeature: Feature = { writes: [priceWrite] };
