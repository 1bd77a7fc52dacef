import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { Panel } from '@/components/panel';
import { PriceField } from '@/components/price-field';
import { Text } from '@/components/text';
import { useTermsText } from '@/components/trades/use-terms-text';
import { useFormat } from '@/hooks/use-format';
import { computeBalanceCents, type Swap } from '@/services/trades/offer-values';

import { buildCash, parseCashCents, type Cash, type Payer } from './offer-draft';

const PAYERS: Payer[] = ['none', 'me', 'collector'];

interface CashPanelProps {
  collectorName: string;
  swap: Swap;
  cash: Cash;
  error?: string;
  onChange: (cash: Cash) => void;
}

export function CashPanel({ collectorName, swap, cash, error, onChange }: CashPanelProps) {
  const { t } = useTranslation('trades');
  const { formatMoneyInput } = useFormat();
  const { formatCash } = useTermsText(collectorName);
  const cashCents = parseCashCents(cash);
  const balancingCents = computeBalanceCents(swap, 0);

  return (
    <Panel title={t('propose.cash')}>
      <ChipGroup
        accessibilityLabel={t('propose.cash')}
        options={PAYERS.map((value) => ({ value, label: t(`propose.payers.${value}`) }))}
        value={cash.payer}
        onChange={(payer) => onChange({ ...cash, payer })}
      />
      {cash.payer !== 'none' && (
        <PriceField
          label={t('propose.amount')}
          hint={t('propose.cashNote')}
          value={cash.amountText}
          error={error}
          onChangeText={(amountText) => onChange({ ...cash, amountText })}
        />
      )}
      {cashCents ? (
        <Text variant="rowTitle" aria-live="polite">
          {formatCash(cashCents)}
        </Text>
      ) : null}
      {balancingCents && balancingCents !== cashCents ? (
        <Button
          variant="secondary"
          icon="scale-outline"
          label={t('propose.balance', { cents: Math.abs(balancingCents) })}
          onPress={() => onChange(buildCash(balancingCents, formatMoneyInput))}
        />
      ) : null}
    </Panel>
  );
}
