import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { StoredWrite } from '@/database/outbox-table';
import { useErrorMessage } from '@/hooks/use-error-message';

import { Button } from '../button';
import { SyncBadge } from '../sync-badge';
import { Text } from '../text';

/** The pending badge, or the reason for a refusal with a link to Retry and Discard. */
export function QueuedWriteStatus({ write: { failure } }: { write: StoredWrite }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  return (
    <View style={styles.status}>
      <SyncBadge status={failure ? 'failed' : 'pending'} />
      {failure && (
        <>
          <Text variant="caption" color="danger" align="right" role="alert">
            {getErrorMessage(failure)}
          </Text>
          <Button
            variant="text"
            label={t('resolveFailure')}
            onPress={() => router.push('/outbox')}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xxs },
});
