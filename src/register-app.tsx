import '@/locales/i18n';

import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import { AdaptersContext, type Adapters } from '@/adapters/adapters-context';
import { connectDeviceState } from '@/services/account/query-client';
import { configureHttpClient } from '@/services/http/http-client';
import { restoreSession } from '@/stores/session-store';

const routes = require.context('./app');

/** Starts the app. Each entry point calls this once, with its own adapters. */
export function registerApp(adapters: Adapters, apiUrl: string): void {
  void SplashScreen.preventAutoHideAsync();
  configureHttpClient({ apiUrl, tokenStorage: adapters.tokenStorage });
  connectDeviceState();
  void restoreSession(adapters.tokenStorage);

  registerRootComponent(function App() {
    return (
      <AdaptersContext value={adapters}>
        <ExpoRoot context={routes} />
      </AdaptersContext>
    );
  });
}
