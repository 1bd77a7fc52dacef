import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertSettings } from '@/api';
import { ChipGroup } from '@/components/chip-group';
import { StackHeader } from '@/components/header';
import { Panel } from '@/components/panel';
import { QueryView } from '@/components/query-view';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { SwitchRow } from '@/components/switch-row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useAccount } from '@/services/account/account-context';
import { alertSettingsQuery, alertSettingsWrite } from '@/services/alerts/alert-settings';
import { useOutboxState, useQueuedWrites } from '@/services/outbox/outbox-hooks';
import { useCurrentUser } from '@/services/users/current-user';
import { showToast } from '@/stores/toast-store';

import { NotificationPermissionBanner, PushUnavailableBanner } from './delivery-banners';
import { FollowedStores } from './followed-stores';
import { MaxGapRow } from './max-gap-row';
import { QuietHoursRow } from './quiet-hours-row';
import { RadiusPanel } from './radius-panel';

function SettingsForm({ savedSettings }: { savedSettings: AlertSettings }) {
  const { t } = useTranslation('alerts');
  const options = useRestockOptions();
  const getErrorMessage = useErrorMessage();
  const { outbox } = useAccount();
  const { email } = useCurrentUser();
  // Holds a change from the tap onwards, so that a second tap builds on it before it is stored.
  const [draft, setDraft] = useState<AlertSettings | null>(null);
  const settings = draft ?? savedSettings;

  function saveChanges(changes: Partial<AlertSettings>) {
    const newSettings = { ...settings, ...changes };
    setDraft(newSettings);
    outbox.submit(alertSettingsWrite, newSettings).catch((error: unknown) => {
      setDraft(null);
      showToast({ tone: 'danger', message: getErrorMessage(error) });
    });
  }

  return (
    <>
      <RadiusPanel
        radiusKm={settings.radiusKm}
        onChange={(radiusKm) => saveChanges({ radiusKm })}
      />
      <Panel title={t('settings.products')}>
        <ChipGroup
          multiple
          accessibilityLabel={t('settings.products')}
          options={options.productTypes}
          value={settings.productTypes}
          onChange={(productTypes) => saveChanges({ productTypes })}
        />
        {settings.productTypes.length === 0 && (
          <Text variant="caption" color="warning">
            {t('settings.noProducts')}
          </Text>
        )}
        <Text variant="overline" role="heading">
          {t('settings.online')}
        </Text>
        <ChipGroup
          multiple
          accessibilityLabel={t('settings.online')}
          options={options.purchaseModes}
          value={settings.purchaseModes}
          onChange={(purchaseModes) => saveChanges({ purchaseModes })}
        />
      </Panel>
      <RowGroup>
        <MaxGapRow
          gapPercent={settings.maxGapPercent}
          onChange={(maxGapPercent) => saveChanges({ maxGapPercent })}
        />
        <QuietHoursRow
          quietHours={settings.quietHours}
          onChange={(quietHours) => saveChanges({ quietHours })}
        />
        {email !== null && (
          <SwitchRow
            title={t('settings.email')}
            subtitle={t('settings.emailHint')}
            value={settings.emailEnabled}
            onChange={(emailEnabled) => saveChanges({ emailEnabled })}
          />
        )}
      </RowGroup>
      <FollowedStores />
    </>
  );
}

export function AlertSettingsScreen() {
  const { t } = useTranslation('alerts');
  const query = useQuery(alertSettingsQuery);
  const pendingWrite = useQueuedWrites(alertSettingsWrite)
    .filter((write) => !write.failure)
    .at(-1);
  const isSending = useOutboxState((state) => state.sendingId !== null);

  const badge = pendingWrite && !isSending && <SyncBadge status="pending" />;
  return (
    <Screen
      header={<StackHeader overline={t('overline')} title={t('settings.title')} actions={badge} />}
    >
      <NotificationPermissionBanner />
      <PushUnavailableBanner />
      <QueryView query={query}>
        {(settings) => <SettingsForm savedSettings={pendingWrite?.payload ?? settings} />}
      </QueryView>
    </Screen>
  );
}
