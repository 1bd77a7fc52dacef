import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '@/constants/theme';
import { useUnreadAlertCount } from '@/services/alerts/alert-queries';
import { useQueueItemCount } from '@/services/moderation/moderation-queries';
import { useUnreadOfferCount } from '@/services/trades/offer-queries';

import { ReportButton } from './report-button';
import { TabItem, type TabItemProps } from './tab-item';

// One component per counted tab, so that a count is fetched only while its tab exists.
function InboxTabItem(props: TabItemProps) {
  return <TabItem {...props} unreadCount={useUnreadAlertCount()} />;
}

function TradesTabItem(props: TabItemProps) {
  return <TabItem {...props} unreadCount={useUnreadOfferCount()} />;
}

function ProfileTabItem(props: TabItemProps) {
  return <TabItem {...props} unreadCount={useQueueItemCount()} />;
}

const TABS = {
  index: { label: 'restocks', icon: 'storefront', Item: TabItem },
  binder: { label: 'binder', icon: 'albums', Item: TabItem },
  trades: { label: 'trades', icon: 'swap-horizontal', Item: TradesTabItem },
  inbox: { label: 'inbox', icon: 'notifications', Item: InboxTabItem },
  profile: { label: 'profile', icon: 'person', Item: ProfileTabItem },
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const { t } = useTranslation();

  function renderTab(name: keyof typeof TABS) {
    const route = state.routes.find((candidate) => candidate.name === name);
    if (!route) return null;
    const { label, icon, Item } = TABS[name];
    return (
      <Item
        label={t(`tabs.${label}`)}
        icon={`${icon}-outline`}
        selectedIcon={icon}
        isSelected={state.routes[state.index] === route}
        onPress={() => {
          // A list that uses useScrollToTop listens for this event.
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          navigation.navigate(name);
        }}
      />
    );
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}
    >
      {renderTab('index')}
      {renderTab('binder')}
      <ReportButton />
      {renderTab('trades')}
      {renderTab('inbox')}
      {renderTab('profile')}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    paddingTop: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderTopWidth: sizes.border,
    borderTopColor: colors.borderAccent,
    backgroundColor: colors.background,
  },
});
