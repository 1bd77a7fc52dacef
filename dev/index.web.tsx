import '@expo/metro-runtime';

import { registerApp } from '@/register-app';
import { TextInput } from 'react-native';

import { API_URL_KEY, FONT_SCALE_KEY } from './browser-controls';
import { browserAdapters, browserControls } from './fakes/browser-adapters';
import { emulateFontScale } from './fakes/browser-font-scale';

// BottomSheetTextInput calls currentlyFocusedInput, which react-native-web lacks.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });

emulateFontScale(Number(localStorage.getItem(FONT_SCALE_KEY) ?? 1));

window.devControls = browserControls;

// The browser tests share one export between servers, so they set the address at run time.
const apiUrl =
  localStorage.getItem(API_URL_KEY) ??
  `http://${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT}`;

registerApp(browserAdapters, apiUrl);
