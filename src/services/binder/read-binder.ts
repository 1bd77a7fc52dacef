import type { Account } from '@/services/account/account-context';

import { buildBinder, type Binder } from './binder';
import { createEntriesQuery } from './binder-entries';
import { isPendingBinderWrite } from './binder-write';

/** The binder of `useBinder`, for an event handler whose component must not subscribe to it. */
export async function readBinder({ queryClient, database, outbox }: Account): Promise<Binder> {
  const entries = await queryClient.fetchQuery(createEntriesQuery(database));
  return buildBinder(entries.values(), outbox.store.getState().writes.filter(isPendingBinderWrite));
}
