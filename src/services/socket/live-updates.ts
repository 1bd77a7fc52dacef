import type { ServerEvent } from '@/api';
import { zServerEvent } from '@/api/zod.gen';
import type { Account } from '@/services/account/account-context';
import type { Feature } from '@/services/account/feature';
import { resolveApiUrl } from '@/services/http/http-client';
import { endSession } from '@/stores/session-store';

import { startLiveSocket } from './live-socket';

/** Routes socket and push events to the features. Returns the stop function. */
export function startLiveUpdates(account: Account, features: Feature[]): () => void {
  const { adapters, outbox, token } = account;

  function dispatchEvent(event: ServerEvent) {
    features.forEach((feature) => feature.handleEvent?.(event, account));
  }

  const stopPush = adapters.pushGateway.onReceive((event) =>
    dispatchEvent(zServerEvent.parse(event)),
  );
  const stopSocket = startLiveSocket({
    createWebSocket: () => new WebSocket(resolveApiUrl('/socket').replace(/^http/, 'ws')),
    token,
    onEvent: dispatchEvent,
    onConnect() {
      outbox.flush();
      features.forEach((feature) => feature.catchUp?.(account));
    },
    onSessionRefused: () => void endSession(adapters.tokenStorage, token, 'expired'),
  });

  return () => {
    stopPush();
    stopSocket();
  };
}
