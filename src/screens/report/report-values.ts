import { z } from 'zod';

import type {
  Channel,
  NearbyStore,
  CatalogueProduct,
  PurchaseMode,
  RestockedProduct,
  StockLevel,
} from '@/api';
import { convertCentsToDecimal, isPriceInRange, parseCents } from '@/lib/money';
import { computeProductGap } from '@/services/prices/shelf-items';
import type { ReportPayload } from '@/services/restocks/restock-writes';

export const MAX_PRODUCT_COUNT = 20;
export const MAX_URL_LENGTH = 2000;

export interface ProductEntry {
  product: CatalogueProduct;
  priceText: string;
}

export interface ReportValues {
  channel: Channel;
  store: NearbyStore | null;
  entries: ProductEntry[];
  level: StockLevel | null;
  purchaseMode: PurchaseMode | null;
  url: string;
}

export type ReportError =
  | 'storeRequired'
  | 'productRequired'
  | 'priceInvalid'
  | 'levelRequired'
  | 'purchaseModeRequired'
  | 'urlInvalid';

const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:/i;
const urlSchema = z.url({ protocol: /^https?$/, hostname: z.regexes.domain });

export function createReportValues(store: NearbyStore | null): ReportValues {
  const channel = store?.kind === 'online' ? 'online' : 'in_store';
  return { channel, store, entries: [], level: null, purchaseMode: null, url: '' };
}

/** People type an address without its scheme. */
function completeUrl(text: string): string | null {
  const url = text.trim();
  if (url === '') return null;
  return SCHEME_PATTERN.test(url) ? url : `https://${url}`;
}

export function getPriceError(priceText: string): 'invalid' | 'outOfRange' | null {
  if (priceText.trim() === '') return null;
  const cents = parseCents(priceText);
  if (cents === null) return 'invalid';
  return isPriceInRange(cents) ? null : 'outOfRange';
}

export function convertEntry({ product, priceText }: ProductEntry): RestockedProduct {
  const cents = getPriceError(priceText) ? null : parseCents(priceText);
  return {
    ...product,
    priceEur: cents === null ? null : convertCentsToDecimal(cents),
    gapPercent: cents === null ? null : computeProductGap(cents, product),
  };
}

export function validateReport(values: ReportValues) {
  const errors: Partial<Record<keyof ReportValues, ReportError>> = {};
  const url = completeUrl(values.url);
  if (!values.store) errors.store = 'storeRequired';
  if (values.entries.length === 0) errors.entries = 'productRequired';
  if (values.entries.some(({ priceText }) => getPriceError(priceText)))
    errors.entries = 'priceInvalid';
  if (!values.level) errors.level = 'levelRequired';
  if (values.channel === 'online') {
    if (!values.purchaseMode) errors.purchaseMode = 'purchaseModeRequired';
    if (url !== null && !urlSchema.safeParse(url).success) errors.url = 'urlInvalid';
  }
  return errors;
}

/** `values` must have passed `validateReport`. The online fields are dropped for a store. */
export function buildReportPayload(
  values: ReportValues,
  id: string,
  createdAt: Date,
): ReportPayload {
  const { store, level } = values;
  if (!store || !level) throw new Error('values.store and values.level must not be null.');
  const isOnline = values.channel === 'online';
  return {
    id,
    store,
    level,
    products: values.entries.map(convertEntry),
    purchaseMode: isOnline ? values.purchaseMode : null,
    url: isOnline ? completeUrl(values.url) : null,
    createdAt: createdAt.toISOString(),
  };
}
