import { alertsFeature } from '@/services/alerts/alerts-feature';
import { binderFeature } from '@/services/binder/binder-feature';
import { correctionsFeature } from '@/services/corrections/corrections-feature';
import { pricesFeature } from '@/services/prices/prices-feature';
import { profileFeature } from '@/services/profile/profile-feature';
import { restocksFeature } from '@/services/restocks/restocks-feature';
import { storesFeature } from '@/services/stores/stores-feature';
import { tradesFeature } from '@/services/trades/trades-feature';

import type { Feature } from './feature';

export const features: Feature[] = [
  alertsFeature,
  binderFeature,
  correctionsFeature,
  pricesFeature,
  profileFeature,
  restocksFeature,
  storesFeature,
  tradesFeature,
];
