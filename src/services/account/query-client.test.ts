import { onlineManager } from '@tanstack/react-query';
import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { connectDeviceState } from './query-client';

jest.mock('expo-network');

test('a return to the foreground corrects a stale offline state', async () => {
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  connectDeviceState();
  await getNetworkStateAsync();
  addNetworkStateListener.mock.lastCall[0]({ isConnected: false });
  expect(onlineManager.isOnline()).toBe(false);

  AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active'));
  await getNetworkStateAsync();

  expect(onlineManager.isOnline()).toBe(true);
});
