import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LinkItem, MeetingPlaceItem, ModeratedStore } from '@/api';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { useOpenDirections } from '@/components/stores/use-open-directions';
import { useOpenLink } from '@/components/stores/use-open-link';
import { Text } from '@/components/text';

import { CardHeading, Inset, ReportInset } from './card-parts';

interface StoreShortcutsProps {
  store: ModeratedStore | null;
  url?: string | null;
  /** Many stores of the open data have no street address. */
  showsMap?: boolean;
}

export function StoreShortcuts({ store, url, showsMap }: StoreShortcutsProps) {
  const { t } = useTranslation('moderation');
  const openLink = useOpenLink();
  const openDirections = useOpenDirections();
  return (
    <Row wrap justify="space-between">
      {url && (
        <Button
          variant="text"
          icon="open-outline"
          label={t('link.open')}
          onPress={() => openLink(url)}
        />
      )}
      {store && showsMap && (
        <Button
          variant="text"
          icon="map-outline"
          label={t('store.openMap')}
          onPress={() => openDirections(store)}
        />
      )}
      {store && (
        <Button
          variant="text"
          icon="storefront-outline"
          label={t('store.open')}
          onPress={() => router.push(`/moderation/stores/${store.id}`)}
        />
      )}
    </Row>
  );
}

export function LinkInset({ url }: { url: string }) {
  const { t } = useTranslation('moderation');
  return (
    <Inset tone="accent" label={t('link.host', { host: new URL(url).hostname })}>
      {url}
    </Inset>
  );
}

export function LinkDetails({ item }: { item: LinkItem }) {
  const { t } = useTranslation('moderation');
  const { store, report, url } = item;
  return (
    <>
      <CardHeading
        topic={t(`subjects.${item.kind}`)}
        time={item.queuedAt}
        title={store.name}
        subtitle={store.address}
      />
      {report && <ReportInset report={report} />}
      {report && store.urlVerified && <Inset label={t('link.verifiedSite')}>{store.url}</Inset>}
      <LinkInset url={url} />
      <StoreShortcuts store={store} url={url} />
    </>
  );
}

export function MeetingPlaceDetails({ item }: { item: MeetingPlaceItem }) {
  const { store, queuedAt, requestCount: count } = item;
  const { t } = useTranslation(['moderation', 'common']);
  return (
    <>
      <CardHeading
        topic={t('subjects.meeting_place')}
        time={queuedAt}
        title={store.name}
        subtitle={count > 0 ? t('store.requestCount', { count }) : null}
      />
      <Inset tone="accent" label={t(`common:storeKindsLong.${store.kind}`)}>
        {store.address}
      </Inset>
      <Text variant="caption" color="textSecondary">
        {t('store.meetingQuestion')}
      </Text>
      <StoreShortcuts showsMap store={store} url={store.url} />
    </>
  );
}
