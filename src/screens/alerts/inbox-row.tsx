import { router } from 'expo-router';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { InboxAlert } from '@/api';
import { Panel } from '@/components/panel';
import { useRestockStatus } from '@/components/restocks/use-restock-status';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { colors, radii, spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useNowSelector } from '@/hooks/use-now';
import { describeAvailability, describeProducts } from '@/services/alerts/alert-text';

import { AlertSummary, getAvailabilityTone } from './alert-summary';

export const InboxRow = memo(function InboxRow({ alert }: { alert: InboxAlert }) {
  const { restock, createdAt, isRead } = alert;
  const { t } = useTranslation('alerts');
  const { formatAge } = useFormat();
  const age = useNowSelector((now) => formatAge(createdAt, now));
  const isOver = useRestockStatus(restock) !== 'active';

  const endStatus = isOver && t(restock.soldOut ? 'inbox.soldOut' : 'inbox.expired');
  const status = [describeAvailability(restock), endStatus].filter(Boolean).join(' · ');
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
});

const styles = StyleSheet.create({
  panel: { marginBottom: spacing.panelGap },
  unreadDot: {
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
