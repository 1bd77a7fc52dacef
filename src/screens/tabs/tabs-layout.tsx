import { Tabs } from 'expo-router/js-tabs';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { IsInTabsContext } from '@/components/screen';
import { colors } from '@/constants/theme';
import { useCurrentUser } from '@/services/users/current-user';
import { dismissOnboarding } from '@/stores/onboarding-store';

import { TabBar } from './tab-bar';

export function TabsLayout() {
  const { isMinor } = useCurrentUser();
  // An account exists, so the answers are no longer needed and a sign-out leads to Sign-in.
  useEffect(() => dismissOnboarding(), []);

  return (
    <IsInTabsContext value>
      <Tabs
        screenOptions={{ headerShown: false, sceneStyle: styles.scene }}
        tabBar={(props) => <TabBar {...props} />}
      >
        <Tabs.Screen name="index" />
        <Tabs.Screen name="binder" />
        <Tabs.Protected guard={!isMinor}>
          <Tabs.Screen name="trades" />
        </Tabs.Protected>
        <Tabs.Protected guard={isMinor}>
          <Tabs.Screen name="inbox" />
        </Tabs.Protected>
        <Tabs.Screen name="profile" />
      </Tabs>
    </IsInTabsContext>
  );
}

const styles = StyleSheet.create({
  scene: { backgroundColor: colors.background },
});
