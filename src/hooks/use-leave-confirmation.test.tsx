import { act } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';

import { useLeaveConfirmation } from './use-leave-confirmation';

jest.mock('@/adapters/adapters-context', () => ({ useAdapters: () => ({}) }));

function renderNestedView() {
  const onBack = jest.fn();
  function NestedView() {
    useLeaveConfirmation(false, {}, onBack);
    return null;
  }
  renderRouter({ _layout: () => <Stack />, index: () => null, set: NestedView });
  act(() => router.push('/set'));
  return onBack;
}

test('the pop action of a back gesture calls onBack and keeps the route', () => {
  const onBack = renderNestedView();

  act(() => router.dismiss());

  expect(onBack).toHaveBeenCalledTimes(1);
  expect(router.canGoBack()).toBe(true);
});

test('another navigation leaves the route without calling onBack', () => {
  const onBack = renderNestedView();

  act(() => router.dismissTo('/'));

  expect(onBack).not.toHaveBeenCalled();
  expect(router.canGoBack()).toBe(false);
});
