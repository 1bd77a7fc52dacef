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
import type { SetCompletion } from '@/services/binder/set-completion';

import { CompleteSetPanel } from './complete-set-panel';
import { useBinderActions } from './use-binder-actions';
import { useValueText } from './use-value-text';

interface SetOverviewProps {
  cardSet: SetSummary;
  completion: SetCompletion;
  onOpenChecklist: () => void;
}

function ProgressPanels({ cardSet, completion }: Omit<SetOverviewProps, 'onOpenChecklist'>) {
  const { t } = useTranslation('binder');
  const { formatMoney, formatDate } = useFormat();
  const { getName } = useCardText();
  const { ownedCards, missingCards, ownedValue, cost } = completion;
  return (
    <>
      <Panel tone="accent">
        <Row gap="md">
          <ProgressRing
            accessibilityLabel={t('set.completion', { name: getName(cardSet) })}
            value={ownedCards.length}
            max={cardSet.cardCount}
          />
          <View style={styles.text}>
            <Text variant="overline">
              {ownedCards.length > 0
                ? t('set.remaining', { count: missingCards.length })
                : t('set.notStarted')}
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
          {
            label: t('set.ownedValue'),
            value: formatMoney(ownedCards.length > 0 ? ownedValue.cents : 0),
          },
          { label: t('set.cost'), value: formatMoney(cost.cents), tone: 'accent' },
        ]}
      />
    </>
  );
}

export function SetOverview({ cardSet, completion, onOpenChecklist }: SetOverviewProps) {
  const { t } = useTranslation('binder');
  const { formatSource } = useValueText();
  const { addWants } = useBinderActions();
  const { ownedCards, unwantedCards, ownedValue, cost, isComplete } = completion;
  const valueDate = cost.date ?? ownedValue.date;
  const unvaluedCount = cost.cardCount - cost.valuedCount;
  const notes = [
    valueDate && t('set.valueNote', { source: formatSource(valueDate) }),
    unvaluedCount > 0 && t('set.unvaluedNote', { count: unvaluedCount }),
  ];

  return (
    <>
      {isComplete ? (
        <CompleteSetPanel cards={ownedCards} total={ownedValue} />
      ) : (
        <ProgressPanels cardSet={cardSet} completion={completion} />
      )}
      <Text variant="caption" align="center">
        {notes.filter(Boolean).join('\n')}
      </Text>
      {!isComplete && (
        <Button icon="checkmark-done" label={t('checklist.title')} onPress={onOpenChecklist} />
      )}
      {unwantedCards.length > 0 && (
        <Button
          variant="secondary"
          icon="heart-outline"
          label={t('set.wantMissing', { count: unwantedCards.length })}
          onPress={() => addWants(unwantedCards)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
