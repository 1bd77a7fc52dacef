import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardSummary, ValuePoint } from '@/api';
import { useCardText } from '@/components/cards/use-card-text';
import { ChipGroup } from '@/components/chip-group';
import { LineChart } from '@/components/line-chart';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { convertDecimalToCents } from '@/lib/money';
import { getCardValue, getDefaultVariant } from '@/services/cards/card-values';

import { useValueText } from './use-value-text';

function ValueHistory({ points }: { points: ValuePoint[] }) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  if (points.length < 2) return <Text variant="caption">{t('value.noHistory')}</Text>;
  const [first, last] = [points.at(0), points.at(-1)].map((point) => formatMoney(point?.valueEur));
  return (
    <LineChart
      accessibilityLabel={t('value.history', { first, last })}
      points={points.map((point) => ({
        date: point.valueDate,
        value: convertDecimalToCents(point.valueEur),
      }))}
      formatValue={formatMoney}
    />
  );
}

interface CardValuePanelProps {
  card: CardSummary;
  /** Undefined until the server answers. */
  history: ValuePoint[] | undefined;
  ownedVariantKeys: string[];
}

export function CardValuePanel({ card, history, ownedVariantKeys }: CardValuePanelProps) {
  const { t } = useTranslation('binder');
  const { formatMoney } = useFormat();
  const { formatSource } = useValueText();
  const { getVariantLabel } = useCardText();
  const [chosenKey, setChosenKey] = useState<string>();
  const initialVariant =
    card.variants.find(({ key }) => ownedVariantKeys.includes(key)) ?? getDefaultVariant(card);
  const variantKey = chosenKey ?? initialVariant.key;
  const value = getCardValue(card, variantKey);

  return (
    <Panel title={t('value.owned')} tone="accent">
      <Row wrap align="baseline" justify="space-between">
        <Text variant="screenTitle">{formatMoney(value?.cents)}</Text>
        <Text variant="caption">{value ? formatSource(value.date) : t('value.unknown')}</Text>
      </Row>
      {card.variants.length > 1 && (
        <ChipGroup
          accessibilityLabel={t('attributes.variant')}
          options={card.variants.map(({ key }) => ({
            value: key,
            label: getVariantLabel(card, key),
          }))}
          value={variantKey}
          onChange={setChosenKey}
        />
      )}
      {value && history && (
        <ValueHistory points={history.filter((point) => point.variantKey === variantKey)} />
      )}
      {value && <Text variant="caption">{t('value.disclaimer')}</Text>}
    </Panel>
  );
}
