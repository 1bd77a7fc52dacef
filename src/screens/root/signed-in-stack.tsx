import { Stack } from 'expo-router';
import { useEffect } from 'react';

import { AlertBanner } from '@/screens/alerts/alert-banner';
import { useMarkOpenedAlertRead } from '@/screens/alerts/use-mark-opened-alert-read';
import { useAccount } from '@/services/account/account-context';
import { features } from '@/services/account/features';
import { startLiveUpdates } from '@/services/socket/live-updates';
import { useCurrentUser } from '@/services/users/current-user';

import { STACK_OPTIONS } from './stack-options';
import { useExternalNavigation } from './use-external-navigation';
import { useRefusedWriteToast } from './use-refused-write-toast';

/** A component of its own, so that a route change or a queued write does not render the stack again. */
function AccountEffects() {
  const account = useAccount();
  useEffect(() => startLiveUpdates(account, features), [account]);
  useExternalNavigation();
  useMarkOpenedAlertRead();
  useRefusedWriteToast();
  return null;
}

export function SignedInStack() {
  const { isMinor, role } = useCurrentUser();
  return (
    <>
      <Stack screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="report" options={{ animation: 'slide_from_bottom' }} />
        <Stack.Protected guard={!isMinor}>
          <Stack.Screen name="propose/[userId]" />
          <Stack.Screen name="offers/[id]" />
          <Stack.Screen name="blocked-users" />
        </Stack.Protected>
        <Stack.Protected guard={role === 'moderator'}>
          <Stack.Screen name="moderation" />
        </Stack.Protected>
      </Stack>
      <AlertBanner />
      <AccountEffects />
    </>
  );
}
