import { useTranslation } from 'react-i18next';

import type { ModeratedStore } from '@/api';
import { Banner } from '@/components/banner';
import { ListRow } from '@/components/list-row';
import { RowGroup } from '@/components/row-group';
import { STORE_KIND_ICONS } from '@/components/stores/store-kind-icons';
import { useOpenLink } from '@/components/stores/use-open-link';
import { SwitchRow } from '@/components/switch-row';
import { useAccount } from '@/services/account/account-context';
import { useEditStore } from '@/services/moderation/moderation-mutations';

import { useToastCallbacks } from './action-callbacks';

export function StoreVerification({ store }: { store: ModeratedStore }) {
  const { t } = useTranslation(['moderation', 'common']);
  const { dialogs } = useAccount().adapters;
  const openLink = useOpenLink();
  const mutation = useEditStore(store.id, useToastCallbacks(t('saved')));
  // A switch moves at once, and returns if the server refuses.
  const pendingChanges = mutation.isPending ? mutation.variables : {};
  const { url } = store;
  const status = pendingChanges.status ?? store.status;

  async function setClosed(isClosed: boolean) {
    const isConfirmed =
      !isClosed ||
      (await dialogs.confirm({
        title: t('store.closeTitle', { name: store.name }),
        message: t('store.closedEffect'),
        confirmLabel: t('common:actions.confirm'),
        cancelLabel: t('common:actions.cancel'),
        isDestructive: true,
      }));
    if (isConfirmed) mutation.mutate({ status: isClosed ? 'closed' : 'active' });
  }

  return (
    <>
      {status === 'pending' && (
        <Banner
          tone="blue"
          icon="hourglass-outline"
          title={t('store.pending')}
          message={t('store.pendingMessage')}
        />
      )}
      <RowGroup>
        <ListRow
          icon={STORE_KIND_ICONS[store.kind]}
          title={t(`common:storeKindsLong.${store.kind}`)}
          subtitle={store.address}
        />
        {url && (
          <ListRow
            role="link"
            icon="open-outline"
            title={t('link.open')}
            subtitle={url}
            onPress={() => openLink(url)}
          />
        )}
      </RowGroup>
      <RowGroup title={t('store.verification')}>
        {store.kind !== 'online' && (
          <SwitchRow
            title={t('fields.verified_public')}
            subtitle={t('store.meetingEffect')}
            value={pendingChanges.verifiedPublic ?? store.verifiedPublic}
            disabled={mutation.isPending}
            onChange={(verifiedPublic) => mutation.mutate({ verifiedPublic })}
          />
        )}
        {url && (
          <SwitchRow
            title={t('fields.url_verified')}
            subtitle={t('store.linkEffect')}
            value={pendingChanges.urlVerified ?? store.urlVerified}
            disabled={mutation.isPending}
            // Naming the URL verifies the one on screen, even if it has just been changed.
            onChange={(urlVerified) =>
              mutation.mutate({ urlVerified, ...(urlVerified && { url }) })
            }
          />
        )}
        {status !== 'pending' && (
          <SwitchRow
            title={t('store.closed')}
            subtitle={t('store.closedEffect')}
            value={status === 'closed'}
            disabled={mutation.isPending}
            onChange={(isClosed) => void setClosed(isClosed)}
          />
        )}
      </RowGroup>
    </>
  );
}
