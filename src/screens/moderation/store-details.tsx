import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { LinkItem, MeetingPlaceItem, ModeratedStore } from '@/api';
import { Button } from '@/components/button';
import { Row } from '@/components/row';
import { useOpenLink } from '@/components/stores/use-open-link';
import { Text } from '@/components/text';

import { CardHeading, Inset, ReportInset } from './card-parts';

export function StoreShortcuts({ store, url }: { store: ModeratedStore; url?: string }) {
  const { t } = useTranslation('moderation');
  const openLink = useOpenLink();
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
      <Button
        variant="text"
        icon="storefront-outline"
        label={t('store.open')}
        onPress={() => router.push(`/moderation/stores/${store.id}`)}
      />
    </Row>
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
      <Inset tone="accent" label={t('link.host', { host: new URL(url).hostname })}>
        {url}
      </Inset>
      <StoreShortcuts store={store} url={url} />
    </>
  );
}

export function MeetingPlaceDetails({ item: { store, queuedAt } }: { item: MeetingPlaceItem }) {
  const { t } = useTranslation(['moderation', 'common']);
  return (
    <>
      <CardHeading topic={t('subjects.meeting_place')} time={queuedAt} title={store.name} />
      <Inset tone="accent" label={t(`common:storeKindsLong.${store.kind}`)}>
        {store.address}
      </Inset>
      <Text variant="caption" color="textSecondary">
        {t('store.meetingQuestion')}
      </Text>
      <StoreShortcuts store={store} />
    </>
  );
}
