import { create as createAxios, isAxiosError, isCancel, type AxiosAdapter } from 'axios';
import i18next from 'i18next';

import type { TokenStorage } from '@/adapters/token-storage';
import { client } from '@/api/client.gen';
import { endSession, useSessionStore } from '@/stores/session-store';

import { toApiError } from './api-error';

const REQUEST_TIMEOUT_MS = 15_000;
const BEARER_PREFIX = 'Bearer ';

interface HttpClientOptions {
  apiUrl: string;
  tokenStorage: TokenStorage;
  /** The transport; axios selects XMLHttpRequest by default. */
  adapter?: AxiosAdapter;
}

function getRequestToken(error: unknown): string | undefined {
  const header = isAxiosError(error) ? error.config?.headers.Authorization : undefined;
  return typeof header === 'string' ? header.slice(BEARER_PREFIX.length) : undefined;
}

/** Configures the generated client. Its functions then reject with `ApiError`. */
export function configureHttpClient({ apiUrl, tokenStorage, adapter }: HttpClientOptions): void {
  const axios = createAxios({ adapter });

  axios.interceptors.request.use((request) => {
    const { session } = useSessionStore.getState();
    if (session) request.headers.setAuthorization(BEARER_PREFIX + session.token, false);
    request.headers.set('Accept-Language', i18next.language);
    // axios would default to a URL-encoded type, which Android refuses for a multipart body.
    if (request.data instanceof FormData) request.headers.setContentType('multipart/form-data');
    return request;
  });

  axios.interceptors.response.use(undefined, async (error: unknown) => {
    if (isCancel(error)) throw error;
    const apiError = toApiError(error);
    const token = getRequestToken(error);
    if (token && apiError.status === 401) await endSession(tokenStorage, token, 'expired');
    throw apiError;
  });

  client.setConfig({ axios, baseURL: apiUrl.replace(/\/$/, ''), timeout: REQUEST_TIMEOUT_MS });
}

/** Returns the absolute URL of a server path such as `/media/cards/x.webp`. */
export function resolveApiUrl(path: string): string {
  return `${client.getConfig().baseURL}${path}`;
}
