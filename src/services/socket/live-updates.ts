import type { ServerEvent } from '@/api';
import { zServerEvent } from '@/api/zod.gen';
import { DatabaseClosedError } from '@/database/database';
import type { Account } from '@/services/account/account-context';
import type { Feature } from '@/services/account/feature';
import { resolveApiUrl } from '@/services/http/http-client';
import { endSession } from '@/stores/session-store';

import { startLiveSocket } from './live-socket';

/** A handler can still await the network when the session ends; its result is then obsolete. */
async function runHandler(handler: () => unknown): Promise<void> {
  try {
    await handler();
  } catch (error) {
    if (!(error instanceof DatabaseClosedError)) throw error;
  }
}

/** Routes socket and push events to the features. Returns the stop function. */
export function startLiveUpdates(account: Account, features: Feature[]): () => void {
  const { adapters, outbox, token } = account;

  function dispatchEvent(event: ServerEvent) {
    features.forEach((feature) => runHandler(() => feature.handleEvent?.(event, account)));
  }

  const stopPush = adapters.pushGateway.onReceive((payload) => {
    // A newer server can send event types that this version does not know.
    const { data: event } = zServerEvent.safeParse(payload);
    if (event) dispatchEvent(event);
  });
  const stopSocket = startLiveSocket({
    createWebSocket: () => new WebSocket(resolveApiUrl('/socket').replace(/^http/, 'ws')),
    token,
    onEvent: dispatchEvent,
    async onConnect() {
      outbox.flush();
      await Promise.all(features.map((feature) => runHandler(() => feature.catchUp?.(account))));
    },
    onSessionRefused: () => void endSession(adapters.tokenStorage, token, 'expired'),
  });

  return () => {
    stopPush();
    stopSocket();
  };
}
