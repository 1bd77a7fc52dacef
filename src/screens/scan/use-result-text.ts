import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { getCardValue } from '@/services/cards/card-values';

import type { ScanResult } from './scan-results';

export function useResultText() {
  const { t } = useTranslation('scan');
  const { formatMoney, formatPercent } = useFormat();

  const formatConfidence = ({ confidence }: ScanResult) =>
    formatPercent(Math.round(confidence * 100));

  return {
    formatConfidence,
    formatValue: ({ card, attributes }: ScanResult) =>
      formatMoney(getCardValue(card, attributes.variant)?.cents),
    formatStatus: (result: ScanResult) =>
      result.status === 'recognized'
        ? formatConfidence(result)
        : t(`status.${result.status}`, { confidence: formatConfidence(result) }),
  };
}

export function getResultTone({ status }: ScanResult): Tone {
  return status === 'check' ? 'warning' : 'success';
}
