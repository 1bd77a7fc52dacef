import { useTranslation } from 'react-i18next';

import type { ProductSummary } from '@/api';
import { useFormat } from '@/hooks/use-format';

/** States a product's recommended price, and says so when it is an estimate or unknown. */
export function useRrpLabel() {
  const { t } = useTranslation('stores');
  const { formatMoney } = useFormat();
  return ({ rrpEur, rrpEstimated }: ProductSummary): string =>
    rrpEur === null
      ? t('rrp.unknown')
      : t(rrpEstimated ? 'rrp.estimated' : 'rrp.known', { price: formatMoney(rrpEur) });
}
