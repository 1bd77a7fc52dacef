import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { StyleSheet } from 'react-native';

import { hideToast, showToast, useToastStore } from '@/stores/toast-store';

import { Screen } from './screen';
import { Text } from './text';
import { ToastHost } from './toast-host';

afterEach(() => act(hideToast));

test('a toast stays above a tall footer', () => {
  render(
    <>
      <Screen footer={<Text>Footer</Text>}>{null}</Screen>
      <ToastHost />
    </>,
  );

  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 180 } } });
  act(() => showToast({ message: 'Saved' }));

  expect(StyleSheet.flatten(screen.getByTestId('toast').props.style).bottom).toBeGreaterThan(180);
});

test('the footer of a screen counts only while no screen covers it', () => {
  renderRouter({
    _layout: () => <Stack />,
    index: () => <Screen footer={<Text>Footer</Text>}>{null}</Screen>,
    card: () => null,
  });
  fireEvent(screen.getByText('Footer'), 'layout', { nativeEvent: { layout: { height: 180 } } });

  act(() => router.push('/card'));
  expect(useToastStore.getState().footers).toEqual([]);

  act(() => router.back());
  expect(useToastStore.getState().footers).toEqual([{ height: 180 }]);
});

test('pressing the action hides the toast', () => {
  render(<ToastHost />);
  act(() => showToast({ message: 'Removed', action: { label: 'Undo', onPress: jest.fn() } }));

  fireEvent.press(screen.getByText('Undo'));

  expect(screen.queryByText('Removed')).toBeNull();
});
