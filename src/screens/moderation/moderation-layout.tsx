import { Stack } from 'expo-router';

import { STACK_OPTIONS } from '@/screens/root/stack-options';

export function ModerationLayout() {
  return <Stack screenOptions={STACK_OPTIONS} />;
}
