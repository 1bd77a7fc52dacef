import type { Feature } from '@/services/account/feature';

import { applyFeedEvent, refetchRestocks } from './live-restocks';
import { reportWrite, voteWrite } from './restock-writes';

export const restocksFeature: Feature = {
  writes: [reportWrite, voteWrite],
  handleEvent: (event, { queryClient }) => applyFeedEvent(queryClient, event),
  catchUp: ({ queryClient }) => refetchRestocks(queryClient),
};
