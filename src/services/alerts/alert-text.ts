import { t } from 'i18next';

import type { Restock } from '@/api';

export function describeProducts({ products }: Restock): string {
  const name = products[0]?.name;
  return products.length === 1
    ? `${name}`
    : t('productAndOthers', { ns: 'alerts', name, count: products.length - 1 });
}

/** Where and how to buy: the shelf of a store, or the purchase mode of an online retailer. */
export function describeAvailability({ purchaseMode }: Restock): string {
  return purchaseMode
    ? t('online', { ns: 'alerts', mode: t(`purchaseModes.${purchaseMode}`) })
    : t('inStore', { ns: 'alerts' });
}
