import { nativeAdapters } from '@/adapters/native-adapters';
import { registerApp } from '@/register-app';
import Constants from 'expo-constants';

import { createScriptedPushGateway } from './fakes/scripted-push-gateway';

// On a phone, localhost is the phone itself. The API runs on the machine that serves the bundle.
const hostname = Constants.expoConfig?.hostUri?.split(':')[0];

registerApp(
  { ...nativeAdapters, pushGateway: createScriptedPushGateway('available') },
  `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`,
);
