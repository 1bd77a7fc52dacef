import type { Restock } from '@/api';
import { useNowSelector } from '@/hooks/use-now';
import { getRestockStatus, type RestockStatus } from '@/services/restocks/restock-rules';

/** Re-renders the caller only on the tick at which the status changes. */
export function useRestockStatus(restock: Restock): RestockStatus {
  return useNowSelector((now) => getRestockStatus(restock, now));
}
