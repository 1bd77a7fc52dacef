import * as AppleAuthentication from 'expo-apple-authentication';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import { Alert } from 'react-native';

import { nativeAppleSignIn } from './apple-sign-in';
import { nativeDialogs } from './dialogs';
import { nativeLocation } from './location';
import { nativeNotifications } from './notifications';
import { nativePhotos } from './photos';
import { stubPushGateway } from './push-gateway';
import { nativeTokenStorage } from './token-storage';

jest.mock('expo-apple-authentication');
jest.mock('expo-image-manipulator', () => ({ ImageManipulator: {}, SaveFormat: { JPEG: 'jpeg' } }));
jest.mock('expo-image-picker');
jest.mock('expo-location');
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
jest.mock('expo-secure-store');

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('location', () => {
  function mockLocation({ granted = true, readLocation }) {
    Location.requestForegroundPermissionsAsync.mockResolvedValue({ granted });
    Location.getLastKnownPositionAsync.mockResolvedValue(null);
    Location.getCurrentPositionAsync.mockImplementation(readLocation);
  }
  const locateAt = (latitude, longitude) => async () => ({ coords: { latitude, longitude } });

  test('returns the cell centre instead of the exact position', async () => {
    mockLocation({ readLocation: locateAt(45.757814, 4.832011) });

    const { position } = await nativeLocation.requestPosition();

    expect(position).toEqual({ lat: 45.7585, lng: 4.82895 });
  });

  test.each([
    ['denied', { granted: false }],
    ['outside_coverage', { readLocation: locateAt(40.7, -74) }],
    ['unavailable', { readLocation: () => Promise.reject(new Error('services are off')) }],
  ])('reports %s without a position', async (status, device) => {
    mockLocation(device);

    expect(await nativeLocation.requestPosition()).toEqual({ status });
  });

  test('a read without a prompt does not open the location settings dialog', async () => {
    mockLocation({ readLocation: locateAt(45.75, 4.83) });
    Location.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });

    await nativeLocation.getPosition();

    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.getCurrentPositionAsync.mock.lastCall[0].mayShowUserSettingsDialog).toBe(false);
  });

  test('times out when the device gets no fix', async () => {
    jest.useFakeTimers();
    mockLocation({ readLocation: () => new Promise(() => {}) });

    const result = nativeLocation.requestPosition();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await result).toEqual({ status: 'unavailable' });
  });
});

describe('notifications', () => {
  test('the Android channel exists before the permission prompt', async () => {
    Notifications.requestPermissionsAsync.mockImplementation(async () => ({
      granted: Notifications.setNotificationChannelAsync.mock.calls.length > 0,
    }));

    expect(await nativeNotifications.requestPermission()).toBe('granted');
  });

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('a missing permission with canAskAgain=%s is %s', async (canAskAgain, expected) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

    expect(await nativeNotifications.getPermission()).toBe(expected);
  });

  test('the tap that launched the app opens the path of its notification', async () => {
    await nativeNotifications.show({ id: '1', title: 'Title', body: 'Body', path: '/restocks/1' });
    const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
    Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
    const handler = jest.fn();

    nativeNotifications.onOpen(handler);

    expect(handler).toHaveBeenCalledWith('/restocks/1');
  });
});

describe('photos', () => {
  function mockPickedPhoto(size) {
    const saveAsync = async () => ({ uri: 'file:///encoded.jpg', ...size });
    const context = {
      resize: jest.fn(),
      release: jest.fn(),
      renderAsync: async () => ({ saveAsync, release: jest.fn() }),
    };
    ImageManipulator.manipulate = () => context;
    const assets = [{ uri: 'file:///original.heic', ...size }];
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ assets });
    return context;
  }

  test('a small photo is still re-encoded', async () => {
    mockPickedPhoto({ width: 600, height: 800 });

    expect((await nativePhotos.pickPhoto(2000)).photo.uri).toBe('file:///encoded.jpg');
  });

  test('a large photo is scaled by its longer side', async () => {
    const context = mockPickedPhoto({ width: 3000, height: 4000 });

    await nativePhotos.pickPhoto(2000);

    expect(context.resize).toHaveBeenCalledWith({ height: 2000 });
  });

  test('a cancelled picker returns no photo', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotos.pickPhoto(2000)).toEqual({ status: 'cancelled' });
  });

  test('a camera photo is re-encoded', async () => {
    mockPickedPhoto({ width: 600, height: 800 });
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockImplementation(ImagePicker.launchImageLibraryAsync);

    expect((await nativePhotos.capturePhoto(2000)).photo.uri).toBe('file:///encoded.jpg');
  });

  test('a denied permission does not open the camera', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotos.capturePhoto(2000)).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });
});

test('a cancelled Apple sign-in resolves to null', async () => {
  const error = Object.assign(new Error('cancelled'), { code: 'ERR_REQUEST_CANCELED' });
  AppleAuthentication.signInAsync.mockRejectedValue(error);

  expect(await nativeAppleSignIn.signIn('nonce')).toBeNull();
});

test('a confirmation dismissed with the Android back button is declined', async () => {
  jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, _buttons, options) => options.onDismiss());

  const options = { title: 'Delete?', confirmLabel: 'Delete', cancelLabel: 'Cancel' };

  expect(await nativeDialogs.confirm(options)).toBe(false);
});

test('the token is read from the secure store entry that was written', async () => {
  await nativeTokenStorage.write('token');
  const [writtenKey, writtenValue] = SecureStore.setItemAsync.mock.lastCall;
  SecureStore.getItemAsync.mockImplementation(async (key) => key === writtenKey && writtenValue);

  expect(await nativeTokenStorage.read()).toBe('token');
});

test('the stub push gateway reports itself unavailable', async () => {
  expect(await stubPushGateway.register('token')).toBe('unavailable');
});
