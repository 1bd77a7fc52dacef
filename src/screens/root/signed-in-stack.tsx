import { router, Stack } from 'expo-router';
import { useEffect } from 'react';

import { useAccount } from '@/services/account/account-context';
import { features } from '@/services/account/features';
import { startLiveUpdates } from '@/services/socket/live-updates';

import { STACK_OPTIONS } from './stack-options';
import { useRefusedWriteToast } from './use-refused-write-toast';

export function SignedInStack() {
  const account = useAccount();
  useRefusedWriteToast();

  useEffect(() => startLiveUpdates(account, features), [account]);
  useEffect(() => account.adapters.notifications.onOpen((path) => router.push(path)), [account]);

  return <Stack screenOptions={STACK_OPTIONS} />;
}
