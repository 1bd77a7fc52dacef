import i18next from 'i18next';

import { reportPrice, type ProductSummary, type ShelfPrice } from '@/api';
import { resolveLanguage } from '@/lib/language';
import { convertCentsToDecimal } from '@/lib/money';
import { formatMoney } from '@/lib/number-format';
import type { WriteDefinition } from '@/services/outbox/write-definition';
import { restockKeys } from '@/services/restocks/restock-keys';

import { createShelfPricesQuery, PRICES_KEY } from './price-queries';

export interface PricePayload {
  storeId: string;
  storeName: string;
  product: ProductSummary;
  priceCents: number;
  createdAt: string;
}

export const priceWrite: WriteDefinition<PricePayload, ShelfPrice> = {
  kind: 'prices.sighting',
  async send({ storeId, product, priceCents, createdAt }, options) {
    const priceEur = convertCentsToDecimal(priceCents);
    const body = { storeId, productId: product.id, priceEur, createdAt };
    return (await reportPrice({ body, ...options })).data;
  },
  describe: ({ storeName, product, priceCents }) => ({
    title: product.name,
    detail: `${formatMoney(priceCents, resolveLanguage(i18next.language))} · ${storeName}`,
  }),
  onSent(queryClient, price, { storeId }) {
    queryClient.setQueryData(createShelfPricesQuery(storeId).queryKey, (prices = []) => [
      price,
      ...prices.filter(({ product }) => product.id !== price.product.id),
    ]);
    void queryClient.invalidateQueries({ queryKey: PRICES_KEY });
    // A restock shows the latest price of its store.
    void queryClient.invalidateQueries({ queryKey: restockKeys.all });
  },
};
