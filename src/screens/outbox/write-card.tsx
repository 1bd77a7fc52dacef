import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { SyncBadge } from '@/components/sync-badge';
import { Text } from '@/components/text';
import { spacing } from '@/constants/theme';
import type { StoredWrite } from '@/database/outbox-table';
import { useErrorMessage } from '@/hooks/use-error-message';
import { useFormat } from '@/hooks/use-format';
import { useNow } from '@/hooks/use-now';
import { useAccount } from '@/services/account/account-context';
import { useOutboxState } from '@/services/outbox/outbox-hooks';

export function WriteCard({ write }: { write: StoredWrite }) {
  const { t } = useTranslation(['outbox', 'common']);
  const { formatTimeAgo } = useFormat();
  const now = useNow();
  const getErrorMessage = useErrorMessage();
  const { outbox, adapters } = useAccount();
  const isSending = useOutboxState((state) => state.sendingId === write.id);
  const { title, detail } = outbox.getDefinition(write.kind).describe(write.payload);

  async function discardWrite() {
    const isConfirmed = await adapters.dialogs.confirm({
      title: t('discard.title'),
      message: t('discard.message', { title }),
      confirmLabel: t('discard.action'),
      cancelLabel: t('discard.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discard(write.id);
  }

  return (
    <Panel tone={write.failure ? 'danger' : undefined} testID="outbox-item">
      <Row>
        <View style={styles.summary}>
          <Text variant="rowTitle">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
          <Row wrap style={styles.status}>
            {isSending ? (
              <Badge tone="blue" icon="arrow-up" label={t('sending')} />
            ) : (
              <SyncBadge status={write.failure ? 'failed' : 'pending'} />
            )}
            <Text variant="caption">{formatTimeAgo(write.createdAt, now)}</Text>
          </Row>
        </View>
        {!write.failure && (
          <IconButton
            variant="plain"
            icon="trash-outline"
            accessibilityLabel={t('discard.action')}
            disabled={isSending}
            onPress={discardWrite}
          />
        )}
      </Row>
      {write.failure && (
        <>
          <Text color="danger">{getErrorMessage(write.failure)}</Text>
          <Row wrap>
            <Button grow variant="secondary" label={t('discard.action')} onPress={discardWrite} />
            <Button grow label={t('common:actions.retry')} onPress={() => outbox.retry(write.id)} />
          </Row>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  summary: { flex: 1 },
  status: { marginTop: spacing.xs },
});
