import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AvailableCopy } from '@/api';
import { Badge } from '@/components/badge';
import { useCardText } from '@/components/cards/use-card-text';
import { CheckMark } from '@/components/checkbox';
import { Divider } from '@/components/divider';
import { Row } from '@/components/row';
import { Stepper } from '@/components/stepper';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { CopySummary } from '@/components/trades/copy-summary';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { memoizeByValue } from '@/lib/memoize-by-value';
import { getCopyCents, MAX_CARDS_PER_SIDE } from '@/services/trades/offer-values';

interface CopyOptionProps {
  copy: AvailableCopy;
  quantity: number;
  onChange: (copy: AvailableCopy, quantity: number) => void;
  showsWantedBadge?: boolean;
  warning?: string | null;
}

export const CopyOption = memoizeByValue(function CopyOption({
  copy,
  quantity,
  onChange,
  showsWantedBadge,
  warning,
}: CopyOptionProps) {
  const { t } = useTranslation('trades');
  const { formatMoney } = useFormat();
  const { getName, formatCopy } = useCardText();
  const name = getName(copy.card);
  const isSelected = quantity > 0;
  const badge = showsWantedBadge && copy.isWanted && (
    <Badge tone="violet" label={t('propose.wanted')} />
  );

  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        accessibilityLabel={`${name}, ${formatCopy(copy.card, copy)}, ${formatMoney(getCopyCents(copy))}`}
        onPress={() => onChange(copy, isSelected ? 0 : 1)}
        style={styles.option}
      >
        <CheckMark checked={isSelected} />
        <View style={styles.summary}>
          <CopySummary copy={copy} badge={badge} />
        </View>
      </Touchable>
      {warning ? (
        <Row role="status" style={styles.detail}>
          <Badge tone="warning" icon="warning-outline" label={warning} />
        </Row>
      ) : null}
      {isSelected && copy.quantity > 1 && (
        <Row justify="space-between" style={styles.detail}>
          <Text variant="caption" style={styles.summary}>
            {t('propose.availableCount', { count: copy.quantity })}
          </Text>
          <Stepper
            accessibilityLabel={t('propose.quantity', { name })}
            value={quantity}
            min={1}
            max={Math.min(copy.quantity, MAX_CARDS_PER_SIDE)}
            onChange={(newQuantity) => onChange(copy, newQuantity)}
          />
        </Row>
      )}
      <Divider />
    </View>
  );
});

const styles = StyleSheet.create({
  option: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  summary: { flex: 1 },
  detail: { paddingLeft: spacing.xxl, paddingBottom: spacing.xs },
});
