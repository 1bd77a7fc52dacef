import { randomUUID } from 'node:crypto';

import { isAxiosError } from 'axios';

import { createClient } from '@/api/client';
import * as sdk from '@/api/sdk.gen';
import type { Profile, RegistrationRequest } from '@/api/types.gen';

import { readSignInCode } from './mailbox';

interface Server {
  apiUrl: string;
  mailDirectory: string;
}

export interface Credentials {
  email: string;
  token: string;
  profile: Profile;
}

type Sdk = typeof sdk;

/** The generated SDK, bound to one user. Each function resolves to the response body. */
export type Api = {
  [Name in keyof Sdk]: (
    ...parameters: Parameters<Sdk[Name]>
  ) => Promise<NonNullable<Awaited<ReturnType<Sdk[Name]>>['data']>>;
};

export type NewUser = Partial<Omit<RegistrationRequest, 'registrationToken'>>;

const LYON_CENTRE = { lat: 45.7578, lng: 4.832 };

export function createApi(apiUrl: string, token?: string): Api {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const client = createClient({ baseURL: apiUrl, headers, throwOnError: true, proxy: false });

  const entries = Object.entries(sdk).map(([name, sendRequest]) => [
    name,
    async (options?: object) => {
      try {
        return (await sendRequest({ ...options, client } as never)).data;
      } catch (error) {
        if (!isAxiosError(error) || !error.response) throw error;
        const { status, data } = error.response;
        throw new Error(`${name} failed with status ${status}: ${JSON.stringify(data)}`);
      }
    },
  ]);
  return Object.fromEntries(entries);
}

/** Tests share one server, so another test's report would otherwise raise a banner in this one. */
async function muteAlerts(api: Api): Promise<void> {
  await api.saveAlertSettings({ body: { ...(await api.getAlertSettings()), productTypes: [] } });
}

async function verifyEmail({ apiUrl, mailDirectory }: Server, email: string) {
  const api = createApi(apiUrl);
  await api.requestSignInCode({ body: { email } });
  return api.signInWithEmail({ body: { email, code: readSignInCode(mailDirectory, email) } });
}

export async function signInTestLogin(server: Server, email: string): Promise<Credentials> {
  const result = await verifyEmail(server, email);
  if (!('token' in result)) throw new Error(`The sample data has no user with email=${email}.`);
  await muteAlerts(createApi(server.apiUrl, result.token));
  return { email, token: result.token, profile: result.user };
}

/** Registers an adult in central Lyon, unless `overrides` says otherwise. */
export async function registerUser(server: Server, overrides: NewUser): Promise<Credentials> {
  const email = `${randomUUID()}@example.com`;
  const result = await verifyEmail(server, email);
  if (!('registrationToken' in result)) throw new Error(`email=${email} is already registered.`);

  const { token, user } = await createApi(server.apiUrl).registerUser({
    body: {
      registrationToken: result.registrationToken,
      displayName: 'Alex',
      birthYear: 1990,
      home: { position: LYON_CENTRE },
      ...overrides,
    },
  });
  await muteAlerts(createApi(server.apiUrl, token));
  return { email, token, profile: user };
}
