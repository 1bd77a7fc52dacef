import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useAccount } from '@/services/account/account-context';
import {
  getNotificationPermissionQuery,
  getPushRegistrationQuery,
} from '@/services/alerts/alert-settings';

export function NotificationPermissionBanner() {
  const { t } = useTranslation(['alerts', 'common']);
  const account = useAccount();
  const { notifications, systemSettings } = account.adapters;
  const { data: permission, refetch } = useQuery(getNotificationPermissionQuery(account));

  async function requestPermission() {
    await notifications.requestPermission();
    await refetch();
  }

  // Once the permission is denied, only the system settings can grant it.
  const permissionAction =
    permission === 'denied'
      ? { label: t('common:actions.openSettings'), onPress: systemSettings.open }
      : { label: t('delivery.enable'), onPress: requestPermission };
  if (!permission || permission === 'granted') return null;
  return (
    <Banner
      icon="notifications-off-outline"
      title={t('delivery.deniedTitle')}
      message={t('delivery.deniedMessage')}
      action={permissionAction}
    />
  );
}

export function PushUnavailableBanner() {
  const { t } = useTranslation('alerts');
  const { data: pushAvailability } = useQuery(getPushRegistrationQuery(useAccount()));
  if (pushAvailability !== 'unavailable') return null;
  return (
    <Banner
      tone="blue"
      icon="information-circle-outline"
      title={t('delivery.unavailableTitle')}
      message={t('delivery.unavailableMessage')}
    />
  );
}
