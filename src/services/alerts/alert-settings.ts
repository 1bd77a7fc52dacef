import { queryOptions } from '@tanstack/react-query';
import { t } from 'i18next';

import { getAlertSettings, saveAlertSettings, type AlertSettings } from '@/api';
import type { Account } from '@/services/account/account-context';
import type { WriteDefinition } from '@/services/outbox/write-definition';
import { currentUserQuery } from '@/services/users/current-user';

const DEVICE_QUERY_OPTIONS = { networkMode: 'always', meta: { persist: false } } as const;

export const alertSettingsQuery = queryOptions({
  queryKey: ['alerts', 'settings'],
  queryFn: async ({ signal }) => (await getAlertSettings({ signal })).data,
});

export const alertSettingsWrite: WriteDefinition<AlertSettings, AlertSettings> = {
  kind: 'alerts.settings',
  send: async (body, options) => (await saveAlertSettings({ body, ...options })).data,
  describe: ({ radiusKm }) => ({
    title: t('settings.writeTitle', { ns: 'alerts' }),
    detail: t('settings.writeDetail', { ns: 'alerts', radiusKm }),
  }),
  onSent(queryClient, settings) {
    queryClient.setQueryData(alertSettingsQuery.queryKey, settings);
    queryClient.setQueryData(
      currentUserQuery.queryKey,
      (user) => user && { ...user, alertRadiusKm: settings.radiusKm },
    );
  },
};

/** Always stale, so that it is read again when the user returns from the system settings. */
export function getNotificationPermissionQuery({ adapters }: Account) {
  return queryOptions({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['alerts', 'notification-permission'],
    queryFn: () => adapters.notifications.getPermission(),
    staleTime: 0,
  });
}

/** Registers the device once per launch. */
export function getPushRegistrationQuery({ adapters, token }: Account) {
  return queryOptions({
    ...DEVICE_QUERY_OPTIONS,
    queryKey: ['alerts', 'push-registration'],
    queryFn: () => adapters.pushGateway.register(token),
    staleTime: Infinity,
  });
}
