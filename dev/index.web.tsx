import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { TextInput } from 'react-native';

import { API_URL_KEY } from './browser-controls';
import { browserAdapters, browserControls } from './fakes/browser-adapters';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

window.devControls = browserControls;

// The browser tests share one export between servers, so they set the address at run time.
const apiUrl =
  localStorage.getItem(API_URL_KEY) ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerApp(browserAdapters, apiUrl);
