import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import type { SqlExecutor } from '@/adapters/sqlite';
import type { Database } from '@/database/database';
import {
  deleteWrite,
  insertWrite,
  selectWrites,
  updateWriteFailure,
  type StoredWrite,
  type WriteFailure,
} from '@/database/outbox-table';
import { getBackoffDelayMs } from '@/lib/backoff';
import { isTransientError, toApiError, type ApiError } from '@/services/http/api-error';

import type { WriteDefinition } from './write-definition';

export interface OutboxState {
  /** Pending and failed writes, oldest first. */
  writes: StoredWrite[];
  sendingId: string | null;
  /** True from a transient failure until the next attempt. */
  isBackingOff: boolean;
}

export type SubmitOutcome<Result> = { status: 'sent'; result: Result } | { status: 'queued' };

type LocalChange = (transaction: SqlExecutor) => Promise<void>;

interface Waiter {
  resolve(outcome: SubmitOutcome<unknown>): void;
  reject(error: ApiError): void;
}

interface OutboxOptions {
  database: Database;
  queryClient: QueryClient;
  definitions: WriteDefinition[];
  /** Every write is sent with this token, so that it can never reach another account. */
  token: string;
}

const SUBMIT_TIMEOUT_MS = 4_000;

/** Stores each write in SQLite, then sends the writes one at a time, in order. */
export class Outbox {
  readonly store: StoreApi<OutboxState> = createStore<OutboxState>(() => ({
    writes: [],
    sendingId: null,
    isBackingOff: false,
  }));

  private readonly waiters = new Map<string, Waiter>();
  private readonly discardingIds = new Set<string>();
  private unsubscribeFunctions: (() => void)[] = [];
  private isRunning = false;
  private failureCount = 0;
  private backoffTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(private readonly options: OutboxOptions) {}

  async start(): Promise<void> {
    this.store.setState({ writes: await selectWrites(this.options.database) });
    this.isRunning = true;
    this.unsubscribeFunctions = [onlineManager, focusManager].map((manager) =>
      manager.subscribe((isAvailable) => isAvailable && this.flush()),
    );
    this.flush();
  }

  /** A write in flight stays stored, and the next start replays it with the same key. */
  stop(): void {
    this.isRunning = false;
    clearTimeout(this.backoffTimer);
    this.unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    this.releaseWaiters();
  }

  /** Resolves once the write is stored. `applyLocalChange` commits in the same transaction. */
  async enqueue<Payload, Result>(
    definition: WriteDefinition<Payload, Result>,
    payload: Payload,
    applyLocalChange?: LocalChange,
  ): Promise<void> {
    await this.insert(definition.kind, payload, applyLocalChange);
    void this.sendNext();
  }

  /**
   * Stores the write and waits briefly for the server. A refusal during that wait removes the write
   * and rejects with its `ApiError`, because the caller's form still holds the input.
   */
  async submit<Payload, Result>(
    definition: WriteDefinition<Payload, Result>,
    payload: Payload,
    applyLocalChange?: LocalChange,
  ): Promise<SubmitOutcome<Result>> {
    const id = await this.insert(definition.kind, payload, applyLocalChange);
    if (!this.isRunning || !onlineManager.isOnline()) return { status: 'queued' };

    const outcome = new Promise<SubmitOutcome<unknown>>((resolve, reject) => {
      this.waiters.set(id, { resolve, reject });
    });
    const timer = setTimeout(
      () => this.takeWaiter(id)?.resolve({ status: 'queued' }),
      SUBMIT_TIMEOUT_MS,
    );
    this.flush();
    return (await outcome.finally(() => clearTimeout(timer))) as SubmitOutcome<Result>;
  }

  /** Sends the pending writes now, without waiting for the end of a backoff. */
  flush(): void {
    clearTimeout(this.backoffTimer);
    this.store.setState({ isBackingOff: false });
    void this.sendNext();
  }

  async retry(id: string): Promise<void> {
    await this.setFailure(id, null);
    this.flush();
  }

  /** Ignores the write in flight, since the server may be applying it. */
  async discard(id: string): Promise<void> {
    const { writes, sendingId } = this.store.getState();
    const write = writes.find((candidate) => candidate.id === id);
    if (!write || id === sendingId || this.discardingIds.has(id)) return;

    this.discardingIds.add(id);
    await this.revert(write).finally(() => this.discardingIds.delete(id));
    this.flush();
  }

  getDefinition(kind: string): WriteDefinition {
    const definition = this.options.definitions.find((candidate) => candidate.kind === kind);
    if (!definition) throw new Error(`No write definition is registered for kind=${kind}.`);
    return definition;
  }

  private async insert(kind: string, payload: unknown, applyLocalChange?: LocalChange) {
    this.getDefinition(kind);
    const createdAt = new Date().toISOString();
    const write = { id: randomUUID(), kind, payload, createdAt, failure: null };
    await this.options.database.runInTransaction(async (transaction) => {
      await applyLocalChange?.(transaction);
      await insertWrite(transaction, write);
    });
    this.store.setState(({ writes }) => ({ writes: [...writes, write] }));
    return write.id;
  }

  private async sendNext(): Promise<void> {
    const { writes, sendingId, isBackingOff } = this.store.getState();
    const write = writes.find(({ id, failure }) => !failure && !this.discardingIds.has(id));
    if (!write || sendingId || isBackingOff || !this.isRunning) return;
    if (!onlineManager.isOnline()) return this.releaseWaiters();

    this.store.setState({ sendingId: write.id });
    try {
      await this.send(write);
      this.failureCount = 0;
    } catch {
      // A transient API error or a SQLite error: the write is still stored, and a replay is safe.
      this.startBackoff();
    }
    this.store.setState({ sendingId: null });
    void this.sendNext();
  }

  private async send(write: StoredWrite): Promise<void> {
    const { database, queryClient, token } = this.options;
    const definition = this.getDefinition(write.kind);
    const headers = { 'Idempotency-Key': write.id, Authorization: `Bearer ${token}` };

    let result: unknown;
    try {
      result = await definition.send(write.payload, { headers });
    } catch (error) {
      if (isTransientError(error)) throw error;
      return this.handleRefusal(write, toApiError(error));
    }
    if (!this.isRunning) return;

    await database.runInTransaction(async (transaction) => {
      await definition.storeResult?.(transaction, result, write.payload);
      await deleteWrite(transaction, write.id);
    });
    try {
      definition.onSent?.(queryClient, result, write.payload);
    } finally {
      this.removeFromStore(write.id);
      this.takeWaiter(write.id)?.resolve({ status: 'sent', result });
    }
  }

  private async handleRefusal(write: StoredWrite, error: ApiError): Promise<void> {
    // The write stays pending, and the same user's next session sends it.
    if (error.status === 401 || !this.isRunning) return this.stop();

    const waiter = this.takeWaiter(write.id);
    if (!waiter) return this.setFailure(write.id, { code: error.code, details: error.details });
    await this.revert(write).finally(() => waiter.reject(error));
  }

  private async revert(write: StoredWrite): Promise<void> {
    const definition = this.getDefinition(write.kind);
    await this.options.database.runInTransaction(async (transaction) => {
      await definition.revertLocalChange?.(transaction, write.payload);
      await deleteWrite(transaction, write.id);
    });
    this.removeFromStore(write.id);
    definition.onDiscarded?.(this.options.queryClient, write.payload);
  }

  private async setFailure(id: string, failure: WriteFailure | null): Promise<void> {
    await updateWriteFailure(this.options.database, id, failure);
    this.store.setState(({ writes }) => ({
      writes: writes.map((write) => (write.id === id ? { ...write, failure } : write)),
    }));
  }

  private startBackoff(): void {
    if (!this.isRunning) return;
    this.failureCount += 1;
    this.backoffTimer = setTimeout(() => this.flush(), getBackoffDelayMs(this.failureCount));
    this.store.setState({ isBackingOff: true });
    this.releaseWaiters();
  }

  private removeFromStore(id: string): void {
    this.store.setState(({ writes }) => ({ writes: writes.filter((write) => write.id !== id) }));
  }

  private takeWaiter(id: string): Waiter | undefined {
    const waiter = this.waiters.get(id);
    this.waiters.delete(id);
    return waiter;
  }

  private releaseWaiters(): void {
    this.waiters.forEach((waiter) => waiter.resolve({ status: 'queued' }));
    this.waiters.clear();
  }
}
