import type { ServerEvent } from '@/api';
import type { Migration } from '@/database/database';
import type { WriteDefinition } from '@/services/outbox/write-definition';

import type { Account } from './account-context';

/** What an area of the app adds to the account's database, outbox and socket. */
export interface Feature {
  migrations?: Migration[];
  writes?: WriteDefinition[];
  /** Receives every validated socket and push event; select the area's own by `event.type`. */
  handleEvent?(event: ServerEvent, account: Account): unknown;
  /** Fetches what the socket missed. Runs after every connection, the first included. */
  catchUp?(account: Account): unknown;
}
