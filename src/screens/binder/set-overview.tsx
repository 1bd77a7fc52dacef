import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SetSummary } from '@/api';
import { Button } from '@/components/button';
import { useCardText } from '@/components/cards/use-card-text';
import { MetricStrip } from '@/components/metric-strip';
import { Panel } from '@/components/panel';
import { ProgressRing } from '@/components/progress';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { buildDuplicateEdits } from '@/services/binder/binder-edits';
import type { SetCompletion } from '@/services/binder/set-completion';
import { useCurrentUser } from '@/services/users/current-user';

import { countOfferedCopies, useBinderActions } from './use-binder-actions';
import { useValueText } from './use-value-text';

export function SetOverview({
  cardSet,
  completion,
}: {
  cardSet: SetSummary;
  completion: SetCompletion;
}) {
  const { t } = useTranslation('binder');
  const { formatMoney, formatDate } = useFormat();
  const { formatSource } = useValueText();
  const { getName } = useCardText();
  const { isMinor } = useCurrentUser();
  const { addWants, offerDuplicates } = useBinderActions();
  const { heldCards, ownedCards, missingCards, unwantedCards, ownedValue, cost } = completion;
  const duplicateCount = isMinor ? 0 : countOfferedCopies(buildDuplicateEdits(heldCards));
  const isComplete = missingCards.length === 0;
  const tone = isComplete ? 'success' : 'accent';
  const valueDate = cost.date ?? ownedValue.date;
  const unvaluedCount = cost.cardCount - cost.valuedCount;
  const notes = [
    valueDate && t('set.valueNote', { source: formatSource(valueDate) }),
    unvaluedCount > 0 && t('set.unvaluedNote', { count: unvaluedCount }),
  ];

  return (
    <>
      <Panel tone={tone}>
        <Row gap="md">
          <ProgressRing
            accessibilityLabel={t('set.completion', { name: getName(cardSet) })}
            value={ownedCards.length}
            max={cardSet.cardCount}
            tone={tone}
          />
          <View style={styles.text}>
            <Text variant="overline" color={tone}>
              {t(isComplete ? 'set.complete' : 'set.inProgress')}
            </Text>
            <Text variant="sectionTitle">
              {t('set.progress', { count: ownedCards.length, total: cardSet.cardCount })}
            </Text>
            <Text variant="caption">
              {t('set.released', { date: formatDate(cardSet.releaseDate) })}
            </Text>
          </View>
        </Row>
      </Panel>
      <MetricStrip
        metrics={[
          { label: t('set.ownedValue'), value: formatMoney(ownedValue.cents) },
          { label: t('set.cost'), value: formatMoney(isComplete ? 0 : cost.cents), tone },
        ]}
      />
      <Text variant="caption" align="center">
        {notes.filter(Boolean).join('\n')}
      </Text>
      {unwantedCards.length > 0 && (
        <Button
          icon="heart-outline"
          label={t('set.wantMissing', { count: unwantedCards.length })}
          onPress={() => addWants(unwantedCards)}
        />
      )}
      {duplicateCount > 0 && (
        <Button
          variant="secondary"
          icon="swap-horizontal"
          label={t('set.offerDuplicates', { count: duplicateCount })}
          onPress={() => offerDuplicates(heldCards)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
