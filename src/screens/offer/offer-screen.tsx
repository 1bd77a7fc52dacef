import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StaleBanner } from '@/components/stale-banner';
import { useOffer } from '@/services/trades/offer-queries';

import { OfferThread } from './offer-thread';

export function OfferScreen() {
  const { t } = useTranslation('trades');
  const query = useOffer(useLocalSearchParams<{ id: string }>().id);
  if (query.data) return <OfferThread offer={query.data} banner={<StaleBanner query={query} />} />;
  return (
    <Screen header={<StackHeader title={t('thread.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}
