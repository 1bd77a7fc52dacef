import type { QueryClient } from '@tanstack/react-query';

import type { SqlExecutor } from '@/adapters/sqlite';

export interface WriteDescription {
  title: string;
  detail: string;
}

export interface WriteRequestOptions {
  headers: { 'Idempotency-Key': string; Authorization: string };
}

/** One kind of offline write. `Payload` is stored as JSON and must stay readable after an update. */
export interface WriteDefinition<Payload = unknown, Result = unknown> {
  /** Unique and permanent, such as `restocks.report`. */
  kind: string;
  /** Calls the API; spread `options` into the call. */
  send(payload: Payload, options: WriteRequestOptions): Promise<Result>;
  /** Returns the translated text that the outbox screen shows. */
  describe(payload: Payload): WriteDescription;
  /** Runs in the SQLite transaction that removes the accepted write. */
  storeResult?(transaction: SqlExecutor, result: Result, payload: Payload): Promise<void>;
  /** Runs in the SQLite transaction that removes a discarded write. */
  revertLocalChange?(transaction: SqlExecutor, payload: Payload): Promise<void>;
  /** Runs just before the accepted write leaves the pending list. */
  onSent?(queryClient: QueryClient, result: Result, payload: Payload): void;
  onDiscarded?(queryClient: QueryClient, payload: Payload): void;
}
