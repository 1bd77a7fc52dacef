import { checkLiveness } from '@/api';
import { client } from '@/api/client.gen';
import { useSessionStore } from '@/stores/session-store';
import { createTransportError, stubTransport } from '@/testing/stub-transport';

const session = { token: 'current', userId: 'user-1' };

async function captureHeaders(sendRequest) {
  const respond = jest.fn(() => ({}));
  stubTransport(respond);
  await sendRequest();
  return respond.mock.calls[0][0].headers;
}

beforeEach(() => useSessionStore.setState({ session, endReason: null }));

test('a request carries the bearer token and the language', async () => {
  expect(await captureHeaders(checkLiveness)).toMatchObject({
    Authorization: 'Bearer current',
    'Accept-Language': 'fr',
  });
});

test('a form upload is declared as multipart', async () => {
  const headers = await captureHeaders(() =>
    client.post({ url: '/upload', body: {}, bodySerializer: () => new FormData() }),
  );

  expect(headers.getContentType()).toBe('multipart/form-data');
});

test('a refusal rejects with its code and details', async () => {
  const data = { code: 'rate_limited', details: { retryAfterSeconds: 60 } };
  stubTransport(() => ({ status: 429, data }));

  await expect(checkLiveness()).rejects.toMatchObject({ status: 429, ...data });
});

test('a plain-text 413 gets its code from the status', async () => {
  stubTransport(() => ({ status: 413, data: 'Content Too Large' }));

  await expect(checkLiveness()).rejects.toMatchObject({ code: 'payload_too_large' });
});

test.each([
  ['ERR_NETWORK', 'network_error'],
  ['ECONNABORTED', 'timeout'],
])('the transport error %s rejects with %s', async (transportCode, code) => {
  stubTransport(() => Promise.reject(createTransportError(transportCode)));

  await expect(checkLiveness()).rejects.toMatchObject({ code, status: null });
});

test('a 401 ends the session and clears the token', async () => {
  const tokenStorage = { clear: jest.fn() };
  stubTransport(() => ({ status: 401 }), tokenStorage);

  await expect(checkLiveness()).rejects.toThrow();

  expect(useSessionStore.getState()).toMatchObject({ session: null, endReason: 'expired' });
  expect(tokenStorage.clear).toHaveBeenCalled();
});

test('a 401 for an earlier token keeps the current session', async () => {
  stubTransport(() => ({ status: 401 }));

  await expect(checkLiveness({ headers: { Authorization: 'Bearer earlier' } })).rejects.toThrow();

  expect(useSessionStore.getState().session).toEqual(session);
});
