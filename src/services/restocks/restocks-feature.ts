import type { Feature } from '@/services/account/feature';

import { applyFeedEvent } from './live-restocks';
import { restockKeys } from './restock-keys';
import { reportWrite, voteWrite } from './restock-writes';

export const restocksFeature: Feature = {
  writes: [reportWrite, voteWrite],
  handleEvent: (event, { queryClient }) => applyFeedEvent(queryClient, event),
  catchUp: ({ queryClient }) => queryClient.invalidateQueries({ queryKey: restockKeys.all }),
};
