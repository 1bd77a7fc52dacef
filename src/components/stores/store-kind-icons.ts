import type { StoreKind } from '@/api';
import type { IconName } from '@/components/icon';

export const STORE_KIND_ICONS = {
  specialist: 'albums-outline',
  supermarket: 'cart-outline',
  toy: 'gift-outline',
  online: 'globe-outline',
} as const satisfies Record<StoreKind, IconName>;
