import { focusManager, onlineManager } from '@tanstack/react-query';

import { startLiveSocket } from './live-socket';

let stopSocket;

function startSocket() {
  const sockets = [];
  const handlers = { onConnect: jest.fn(), onEvent: jest.fn(), onSessionRefused: jest.fn() };
  function createWebSocket() {
    sockets.push({ send: jest.fn(), close: jest.fn() });
    return sockets.at(-1);
  }
  stopSocket = startLiveSocket({ token: 'secret', createWebSocket, ...handlers });
  return { sockets, ...handlers };
}

function receiveEvent(socket, event) {
  socket.onmessage({ data: JSON.stringify(event) });
}

function startAuthenticatedSocket() {
  const client = startSocket();
  receiveEvent(client.sockets[0], { type: 'ready' });
  return client;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

afterEach(() => stopSocket());

test('the first message carries the token', () => {
  const { sockets } = startSocket();

  sockets[0].onopen();

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"auth","token":"secret"}');
});

test('a closed socket reconnects and catches up', () => {
  const { sockets, onConnect } = startAuthenticatedSocket();

  sockets[0].onclose({ code: 1006 });
  jest.advanceTimersByTime(1_000);
  receiveEvent(sockets[1], { type: 'ready' });

  expect(onConnect).toHaveBeenCalledTimes(2);
});

test('the reconnection delay grows with consecutive failures', () => {
  const { sockets } = startSocket();
  for (let attempt = 0; attempt < 4; attempt++) {
    sockets.at(-1).onclose({ code: 1006 });
    jest.advanceTimersToNextTimer();
  }

  sockets.at(-1).onclose({ code: 1006 });
  jest.advanceTimersByTime(7_999);

  expect(sockets).toHaveLength(5);
});

test('an unanswered ping replaces the socket', () => {
  const { sockets } = startAuthenticatedSocket();

  jest.advanceTimersByTime(36_000);

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
  expect(sockets).toHaveLength(2);
});

test('an answered ping keeps the socket', () => {
  const { sockets } = startAuthenticatedSocket();

  jest.advanceTimersByTime(25_000);
  receiveEvent(sockets[0], { type: 'pong' });
  jest.advanceTimersByTime(20_000);

  expect(sockets).toHaveLength(1);
});

test('returning to the app checks the connection at once', () => {
  const { sockets } = startAuthenticatedSocket();

  focusManager.setFocused(true);

  expect(sockets[0].send).toHaveBeenCalledWith('{"type":"ping"}');
});

test('close code 4401 reports the session instead of reconnecting', () => {
  const { sockets, onSessionRefused } = startAuthenticatedSocket();

  sockets[0].onclose({ code: 4401 });
  jest.advanceTimersByTime(60_000);

  expect(onSessionRefused).toHaveBeenCalled();
  expect(sockets).toHaveLength(1);
});

test('no socket opens until the device is online', () => {
  onlineManager.setOnline(false);
  const { sockets } = startSocket();
  jest.advanceTimersByTime(60_000);
  expect(sockets).toHaveLength(0);

  onlineManager.setOnline(true);

  expect(sockets).toHaveLength(1);
});

test('an event of an unknown type is ignored', () => {
  const { sockets, onEvent } = startAuthenticatedSocket();

  receiveEvent(sockets[0], { type: 'added:later' });

  expect(onEvent).not.toHaveBeenCalled();
});
