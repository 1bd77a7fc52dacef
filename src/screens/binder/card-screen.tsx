import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CardSummary } from '@/api';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { CardImage } from '@/components/cards/card-image';
import { useCardText } from '@/components/cards/use-card-text';
import { StackHeader } from '@/components/header';
import { ListRow } from '@/components/list-row';
import { QueryView } from '@/components/query-view';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { Screen } from '@/components/screen';
import { CardSkeleton } from '@/components/skeleton';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { NearbyCollectors } from '@/components/trades/nearby-collectors';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsOnline } from '@/hooks/use-is-online';
import { useBinder } from '@/services/binder/binder-hooks';
import { useCard } from '@/services/cards/card-queries';
import { formatCardNumber, getRarity } from '@/services/cards/card-text';

import { AddCopySheet } from './add-copy-sheet';
import { CardValuePanel } from './card-value-panel';
import { CopiesPanel } from './copies-panel';
import { SyncBanner } from './sync-banner';
import { WantPanel } from './want-panel';

const IMAGE_WIDTH = 216;

interface CardHeroProps {
  card: CardSummary;
  illustrator?: string | null;
  isPending?: boolean;
}

function CardHero({ card, illustrator, isPending }: CardHeroProps) {
  const { t } = useTranslation('binder');
  const { language } = useFormat();
  const isOnline = useIsOnline();
  const rarity = getRarity(card, language);
  return (
    <View style={styles.hero}>
      <CardImage card={card} width={IMAGE_WIDTH} />
      <Row wrap justify="center">
        <Badge label={formatCardNumber(card)} />
        {rarity ? <Badge tone="accent" label={rarity} /> : null}
        {isPending && !isOnline && <SyncBadge status="pending" />}
      </Row>
      {illustrator ? (
        <Text variant="caption" align="center">
          {t('card.illustrator', { name: illustrator })}
        </Text>
      ) : null}
    </View>
  );
}

export function CardScreen() {
  const { t } = useTranslation('binder');
  const { getName, getSetName } = useCardText();
  const { id } = useLocalSearchParams<{ id: string }>();
  const cardQuery = useCard(id);
  const held = useBinder().data?.get(id);
  const { data: loadedCard, detail } = cardQuery;
  const [isAdding, setIsAdding] = useState(false);
  const items = held?.items ?? [];
  const header = (
    <StackHeader
      overline={loadedCard && getSetName(loadedCard)}
      title={loadedCard ? getName(loadedCard) : t('card.title')}
    />
  );
  const footer = loadedCard && (
    <Button
      variant={items.length === 0 ? 'primary' : 'secondary'}
      icon="add"
      label={t('card.addCopy')}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <Screen header={header} footer={footer} onRefresh={cardQuery.refetch}>
      <QueryView
        hideStaleBanner
        query={cardQuery}
        skeleton={<CardSkeleton imageWidth={IMAGE_WIDTH} />}
      >
        {(card) => (
          <>
            <SyncBanner />
            <CardHero card={card} illustrator={detail?.illustrator} isPending={held?.isPending} />
            <CardValuePanel
              card={card}
              history={detail?.history}
              ownedVariantKeys={items.map((item) => item.variant)}
            />
            <CopiesPanel card={card} items={items} />
            <WantPanel card={card} want={held?.want ?? null} />
            <NearbyCollectors cardId={card.id} />
            <RowGroup>
              <ListRow
                icon="albums-outline"
                title={t('card.openSet')}
                subtitle={getSetName(card)}
                onPress={() =>
                  router.navigate({ pathname: '/sets/[id]', params: { id: card.setId } })
                }
              />
            </RowGroup>
            <AddCopySheet card={isAdding ? card : null} onClose={() => setIsAdding(false)} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.xxs },
});
