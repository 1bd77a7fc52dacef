import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCorrectionValues } from '@/components/corrections/use-correction-values';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import type { CorrectionSubject } from '@/services/corrections/correction-write';

interface CorrectionCardProps {
  subject: CorrectionSubject;
  createdAt: string;
  badge: ReactNode;
  /** The badge's text, for screen readers. */
  statusLabel: string;
  reason?: string | null;
  onPress?: () => void;
}

export function CorrectionCard(props: CorrectionCardProps) {
  const { subject, createdAt, badge, statusLabel, reason, onPress } = props;
  const { targetType, targetName, field, proposedValue } = subject;
  const { t } = useTranslation('corrections');
  const { formatTimeAgo } = useFormat();
  const { formatValue } = useCorrectionValues();
  const now = useNow();

  const topic =
    field === 'creation' && targetType !== 'report'
      ? t(`creations.${targetType}`)
      : `${t(`targets.${targetType}`)} · ${t(`fields.${field}`)}`;
  const value = formatValue(field, proposedValue);
  const accessibilityLabel = [targetName, topic, value, statusLabel, reason]
    .filter(Boolean)
    .join(', ');
  const pressProps = onPress ? { onPress, accessibilityLabel } : { onPress };

  return (
    <Panel testID="correction-card" style={styles.card} {...pressProps}>
      <Text variant="overline">{topic}</Text>
      <Text variant="rowTitle">{targetName}</Text>
      <Text color="textSecondary">{value}</Text>
      <Row wrap justify="space-between" style={styles.status}>
        {badge}
        <Text variant="caption">{formatTimeAgo(createdAt, now)}</Text>
      </Row>
      {reason ? (
        <Text variant="caption" color="textSecondary" style={styles.status}>
          {t('list.reason', { reason })}
        </Text>
      ) : null}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xxs / 2 },
  status: { marginTop: spacing.xs },
});
