import { AxiosError } from 'axios';

import { configureHttpClient } from '@/services/http/http-client';

/** Sends the API client's requests to `respond`, which returns `{ status, data }` or throws. */
export function stubTransport(respond, tokenStorage = { clear: async () => {} }) {
  async function adapter(config) {
    const response = { status: 200, headers: {}, config, ...(await respond(config)) };
    if (response.status < 400) return response;
    throw new AxiosError('Request failed', undefined, config, undefined, response);
  }
  configureHttpClient({ apiUrl: 'https://api.test', tokenStorage, adapter });
}

export function createTransportError(code = AxiosError.ERR_NETWORK) {
  return new AxiosError('No response', code);
}
