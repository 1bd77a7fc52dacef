import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { TradeOptions } from '@/api';
import { Button } from '@/components/button';
import { Panel } from '@/components/panel';
import { SwapPreview } from '@/components/trades/swap-preview';
import { useFormat } from '@/hooks/use-format';
import { suggestSwap, sumCopies, type Swap } from '@/services/trades/offer-values';

interface SuggestionPanelProps {
  options: TradeOptions;
  onApply: (swap: Swap) => void;
}

export function SuggestionPanel({ options, onApply }: SuggestionPanelProps) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const swap = useMemo(() => suggestSwap(options.give, options.receive), [options]);
  if (!swap) return null;

  const sides = (['give', 'receive'] as const).map((direction) => ({
    label: t(`terms.${direction}`),
    figure: formatMoney(sumCopies(swap[direction]).cents),
    copies: swap[direction],
  }));
  return (
    <Panel tone="accent" title={t('propose.suggestion')}>
      <SwapPreview kind="offer" sides={sides} />
      <Button
        variant="secondary"
        icon="sparkles-outline"
        label={t('propose.applySuggestion')}
        onPress={() => onApply(swap)}
      />
    </Panel>
  );
}
