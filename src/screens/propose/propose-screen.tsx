import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { OfferView } from '@/api';
import { EmptyState } from '@/components/empty-state';
import { navigateBack, StackHeader } from '@/components/header';
import { IconButton } from '@/components/icon-button';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import { StaleBanner } from '@/components/stale-banner';
import { SafetyMenu, type SafetySubject } from '@/components/trades/safety-menu';
import { useCollectorText } from '@/components/trades/use-collector-text';
import { toApiError } from '@/services/http/api-error';
import { useTradeOptions } from '@/services/trades/match-queries';
import { useOffer } from '@/services/trades/offer-queries';

import { buildOpeningTerms } from './offer-draft';
import { ProposeForm } from './propose-form';

interface ProposalProps {
  userId: string;
  cardId?: string;
  counteredOffer?: OfferView;
}

function Proposal({ userId, cardId, counteredOffer: offer }: ProposalProps) {
  const { t } = useTranslation(['trades', 'common']);
  const { formatOverline } = useCollectorText();
  const query = useTradeOptions(userId, cardId);
  const [menuSubject, setMenuSubject] = useState<SafetySubject | null>(null);
  // Offline, a counter-offer can still change the cash and remove cards.
  const options =
    query.data ?? (offer?.counterpart && { collector: offer.counterpart, give: [], receive: [] });
  const plainHeader = <StackHeader title={t('propose.loadingTitle')} />;

  if (query.error && toApiError(query.error).code === 'collector_unavailable') {
    return (
      <Screen header={plainHeader}>
        <EmptyState
          illustration="trades"
          title={t('propose.unavailableTitle')}
          message={t('errors.collector_unavailable')}
          secondaryAction={{ label: t('common:actions.back'), onPress: navigateBack }}
        />
      </Screen>
    );
  }
  if (!options) {
    return (
      <Screen header={plainHeader}>
        <QueryView query={query}>{() => null}</QueryView>
      </Screen>
    );
  }

  const { collector } = options;
  const name = collector.displayName;
  const header = (
    <StackHeader
      overline={formatOverline(collector)}
      title={offer ? t('propose.counterTitle') : t('propose.title', { name })}
      actions={
        <IconButton
          icon="ellipsis-horizontal"
          accessibilityLabel={t('collector.menu', { name })}
          onPress={() => setMenuSubject({ collector })}
        />
      }
    />
  );
  return (
    <>
      <ProposeForm
        header={header}
        banner={<StaleBanner query={query} />}
        options={options}
        initialTerms={offer?.terms ?? buildOpeningTerms(options, cardId)}
        countered={offer && { offerId: offer.id, revisionNumber: offer.terms.revisionNumber }}
      />
      <SafetyMenu subject={menuSubject} onClose={() => setMenuSubject(null)} />
    </>
  );
}

function CounterProposal({ userId, offerId }: { userId: string; offerId: string }) {
  const { t } = useTranslation('trades');
  const query = useOffer(offerId);
  if (query.data) return <Proposal userId={userId} counteredOffer={query.data} />;
  return (
    <Screen header={<StackHeader title={t('propose.counterTitle')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

export function ProposeScreen() {
  const { userId, offerId, cardId } = useLocalSearchParams<{
    userId: string;
    offerId?: string;
    cardId?: string;
  }>();
  if (offerId) return <CounterProposal userId={userId} offerId={offerId} />;
  return <Proposal userId={userId} cardId={cardId} />;
}
