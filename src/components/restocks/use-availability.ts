import { useTranslation } from 'react-i18next';

import type { Restock } from '@/api';
import { getChannel, type RestockStatus } from '@/services/restocks/restock-rules';

/** The way to buy online or the stock level in a store, until the restock ends. */
export function useAvailability(restock: Restock, status: RestockStatus) {
  const { t } = useTranslation(['restocks', 'common']);
  const { purchaseMode, level } = restock;
  if (status !== 'active') {
    const tone = status === 'sold_out' ? 'danger' : 'textMuted';
    return { label: t(`status.${getChannel(restock)}.${status}`), tone } as const;
  }
  if (purchaseMode) {
    return { label: t(`common:purchaseModes.${purchaseMode}`), tone: 'accent' } as const;
  }
  const tone = level === 'many' ? 'success' : 'textMuted';
  return { label: t(`common:levels.${level}`), tone } as const;
}
