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
  selection: Swap;
  onApply: (swap: Swap) => void;
}

export function SuggestionPanel({ options, selection, onApply }: SuggestionPanelProps) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const swap = useMemo(() => suggestSwap(options.give, options.receive), [options]);
  if (!swap) return null;

  const isApplied = selection.give === swap.give && selection.receive === swap.receive;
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
        icon={isApplied ? 'checkmark' : 'sparkles-outline'}
        label={t(isApplied ? 'propose.suggestionApplied' : 'propose.applySuggestion')}
        disabled={isApplied}
        onPress={() => onApply(swap)}
      />
    </Panel>
  );
}
