import { act, renderHook } from '@testing-library/react-native';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeyboardHeight } from './use-keyboard-height';

afterEach(() => jest.restoreAllMocks());

test.each([
  { os: 'ios', eventHeight: 300, expectedHeight: 300 },
  { os: 'android', eventHeight: 300, expectedHeight: 348 },
  { os: 'android', eventHeight: 0, expectedHeight: 0 },
])(
  'an event of $eventHeight points on $os gives $expectedHeight',
  ({ os, eventHeight, expectedHeight }) => {
    jest.replaceProperty(Platform, 'OS', os);
    useSafeAreaInsets.mockReturnValue({ top: 0, bottom: 48 });
    const addListener = jest.spyOn(Keyboard, 'addListener');
    const { result } = renderHook(useKeyboardHeight);

    const [, handleShow] = addListener.mock.calls.find(([name]) => name.endsWith('Show'));
    act(() => handleShow({ endCoordinates: { height: eventHeight } }));

    expect(result.current).toBe(expectedHeight);
  },
);
