import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxAlert } from '@/api';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { describeAvailability, describeProducts } from '@/services/alerts/alert-text';
import { getRestockStatus } from '@/services/restocks/restock-rules';

import { AlertSummary, getAvailabilityTone } from './alert-summary';

export function InboxRow({ alert: { restock, createdAt, isRead } }: { alert: InboxAlert }) {
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormat();
  const now = useNow();

  const isOver = getRestockStatus(restock, now) !== 'active';
  const endStatus = isOver && t(restock.soldOut ? 'inbox.soldOut' : 'inbox.expired');
  const status = [describeAvailability(restock), endStatus].filter(Boolean).join(' · ');
  const age = formatAge(createdAt, now);
  const label = [
    !isRead && t('inbox.unread'),
    status,
    describeProducts(restock),
    restock.store.name,
    age,
  ];

  return (
    <Panel
      tone={isRead ? undefined : 'accent'}
      accessibilityLabel={label.filter(Boolean).join(', ')}
      onPress={() => router.push(`/restocks/${restock.id}`)}
      style={styles.panel}
    >
      <Row>
        <AlertSummary
          restock={restock}
          status={status}
          tone={isOver ? 'textMuted' : getAvailabilityTone(restock)}
          trailing={
            <Row gap="xxs">
              {!isRead && <View style={styles.unreadDot} />}
              <Text variant="caption" color={isRead ? 'textMuted' : 'accent'}>
                {age}
              </Text>
            </Row>
          }
        />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.panelGap },
  unreadDot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
