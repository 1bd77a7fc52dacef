import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useNearbyCollectors } from '@/services/trades/match-queries';
import { useCurrentUser } from '@/services/users/current-user';

import { Avatar } from '../avatar';
import { ListRow } from '../list-row';
import { Panel } from '../panel';
import { Text } from '../text';

import { useCollectorText } from './use-collector-text';

function NearbyCollectorsPanel({ cardId }: { cardId: string }) {
  const { t } = useTranslation('trades');
  const { formatSummary } = useCollectorText();
  const { data } = useNearbyCollectors(cardId);
  if (!data) return null;

  return (
    <Panel title={t('nearby.title')}>
      <Text color="textSecondary">
        {data.totalCount > 0 ? t('nearby.count', { count: data.totalCount }) : t('nearby.none')}
      </Text>
      {data.nearest.map((collector) => (
        <ListRow
          key={collector.id}
          leading={<Avatar name={collector.displayName} />}
          title={collector.displayName}
          subtitle={formatSummary(collector)}
          onPress={() =>
            router.push({ pathname: '/propose/[userId]', params: { userId: collector.id, cardId } })
          }
        />
      ))}
    </Panel>
  );
}

/** Who offers a card nearby. Renders nothing for a minor, or until the answer is known. */
export function NearbyCollectors({ cardId }: { cardId: string }) {
  return useCurrentUser().isMinor ? null : <NearbyCollectorsPanel cardId={cardId} />;
}
