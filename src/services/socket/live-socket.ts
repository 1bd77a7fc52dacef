import { focusManager, onlineManager } from '@tanstack/react-query';

import type { ServerEvent } from '@/api';
import { zServerEvent } from '@/api/zod.gen';
import { getBackoffDelayMs } from '@/lib/backoff';

interface LiveSocketOptions {
  createWebSocket(): WebSocket;
  token: string;
  /** Runs after every authentication, the first included. */
  onConnect(): void;
  onEvent(event: ServerEvent): void;
  onSessionRefused(): void;
}

const HEARTBEAT_INTERVAL_MS = 25_000;
const RESPONSE_TIMEOUT_MS = 10_000;
const SESSION_REFUSED_CLOSE_CODE = 4401;

/** Keeps one authenticated WebSocket open while the device is online. Returns the stop function. */
export function startLiveSocket(options: LiveSocketOptions): () => void {
  let socket: WebSocket | null = null;
  let isAuthenticated = false;
  let failureCount = 0;
  // The next reconnection, ping or response deadline: only one of them is due at any time.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function schedule(callback: () => void, delayMs: number) {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function disconnect() {
    clearTimeout(timer);
    isAuthenticated = false;
    if (!socket) return;
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    socket = null;
  }

  function reconnectWithBackoff() {
    disconnect();
    failureCount += 1;
    schedule(connect, getBackoffDelayMs(failureCount));
  }

  function sendPing() {
    socket?.send(JSON.stringify({ type: 'ping' }));
    schedule(reconnectWithBackoff, RESPONSE_TIMEOUT_MS);
  }

  function handleMessage(message: MessageEvent<string>) {
    const { data: event } = zServerEvent.safeParse(JSON.parse(message.data));
    // A newer server can send event types that this version does not know.
    if (!event) return;
    if (event.type === 'ready') {
      isAuthenticated = true;
      failureCount = 0;
      schedule(sendPing, HEARTBEAT_INTERVAL_MS);
      options.onConnect();
    } else if (event.type === 'pong') {
      schedule(sendPing, HEARTBEAT_INTERVAL_MS);
    } else {
      options.onEvent(event);
    }
  }

  function handleClose({ code }: CloseEvent) {
    if (code !== SESSION_REFUSED_CLOSE_CODE) return reconnectWithBackoff();
    disconnect();
    options.onSessionRefused();
  }

  function connect() {
    disconnect();
    if (!onlineManager.isOnline()) return;
    socket = options.createWebSocket();
    socket.onopen = () => socket?.send(JSON.stringify({ type: 'auth', token: options.token }));
    socket.onmessage = handleMessage;
    socket.onclose = handleClose;
    schedule(reconnectWithBackoff, RESPONSE_TIMEOUT_MS);
  }

  // The system can drop a suspended app's connection without a close event.
  function handleFocusChange(isFocused: boolean) {
    if (!isFocused) return;
    if (isAuthenticated) sendPing();
    else connect();
  }

  const unsubscribeFromOnline = onlineManager.subscribe(connect);
  const unsubscribeFromFocus = focusManager.subscribe(handleFocusChange);
  connect();

  return () => {
    unsubscribeFromOnline();
    unsubscribeFromFocus();
    disconnect();
  };
}
