import Constants from 'expo-constants';

import { nativeAdapters } from '@/adapters/native-adapters';
import { registerApp } from '@/register-app';

const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl;
if (typeof apiUrl !== 'string') throw new Error('API_URL was not set when the app was built.');

registerApp(nativeAdapters, apiUrl);
