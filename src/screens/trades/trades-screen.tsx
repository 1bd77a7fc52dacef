import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { TabHeader } from '@/components/header';
import { Screen } from '@/components/screen';
import { SegmentedControl } from '@/components/segmented-control';
import { useFormat } from '@/hooks/use-format';
import { useMatches } from '@/services/trades/match-queries';
import { useOfferCounts } from '@/services/trades/offer-queries';

import { MatchList } from './match-list';
import { OfferList } from './offer-list';

type TradesView = 'matches' | 'offers';

function showView(view: TradesView) {
  router.setParams({ view });
}

export function TradesScreen() {
  const { t } = useTranslation('trades');
  const { formatInteger } = useFormat();
  const view = useLocalSearchParams<{ view?: string }>().view === 'offers' ? 'offers' : 'matches';
  const matches = useMatches(useIsFocused());
  const offerCounts = useOfferCounts().data;

  function buildOption(value: TradesView, count = 0) {
    const label = t(`views.${value}`);
    return { value, label: count > 0 ? `${label} · ${formatInteger(count)}` : label };
  }

  const header = (
    <>
      <TabHeader overline={t('overline')} title={t('title')} />
      <SegmentedControl
        accessibilityLabel={t('views.label')}
        options={[
          buildOption('matches', matches.data?.pages[0]?.totalCount),
          {
            ...buildOption('offers', offerCounts?.openCount),
            unreadCount: offerCounts?.attentionCount,
          },
        ]}
        value={view}
        onChange={showView}
      />
    </>
  );

  return (
    <Screen scroll={false} header={header}>
      {view === 'matches' ? (
        <MatchList query={matches} />
      ) : (
        <OfferList onShowMatches={() => showView('matches')} />
      )}
    </Screen>
  );
}
