import { useTranslation } from 'react-i18next';

import type { ImportCard, ImportRow } from '@/api';
import { CardRow } from '@/components/cards/card-row';
import { useCardText } from '@/components/cards/use-card-text';
import { IconButton } from '@/components/icon-button';
import { Text } from '@/components/text';

import type { Correction } from './preview-items';

interface MatchedRowProps {
  row: ImportRow;
  card: ImportCard;
  onPress: () => void;
}

export function MatchedRow({ row, card, onPress }: MatchedRowProps) {
  const { t } = useTranslation(['imports', 'binder']);
  const { getVariantLabel } = useCardText();
  const hasWarning = row.unreadableCells.length > 0;
  const attributes = [
    row.grade || row.condition,
    row.language && t(`binder:languageCodes.${row.language}`),
    getVariantLabel(card, row.variant),
    row.tradeQuantity > 0 && t('row.forTrade', { count: row.tradeQuantity }),
  ];
  return (
    <CardRow
      card={card}
      onPress={onPress}
      detail={
        row.isWanted ? (
          <Text variant="captionStrong" color={hasWarning ? 'warning' : 'violet'}>
            {t('row.wanted')}
          </Text>
        ) : (
          <Text variant="caption" color={hasWarning ? 'warning' : 'textMuted'}>
            {attributes.filter(Boolean).join(' · ')}
          </Text>
        )
      }
      trailing={!row.isWanted && <Text variant="price">{`×${row.quantity}`}</Text>}
    />
  );
}

interface CorrectedRowProps {
  row: ImportRow;
  correction: Correction;
  onPress: () => void;
  onUndo: () => void;
}

export function CorrectedRow({ row, correction, onPress, onUndo }: CorrectedRowProps) {
  const { t } = useTranslation('imports');
  return (
    <CardRow
      card={correction.card}
      onPress={onPress}
      detail={
        <Text variant="captionStrong" color="success">
          {t('row.corrected', { line: row.lineNumber, quantity: correction.quantity })}
        </Text>
      }
      trailing={
        <IconButton
          variant="plain"
          icon="arrow-undo-outline"
          accessibilityLabel={t('row.undo', { line: row.lineNumber })}
          onPress={onUndo}
        />
      }
    />
  );
}
