import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import type { StoredWrite } from '@/database/outbox-table';
import { useErrorMessage } from '@/hooks/use-error-message';

import { Button } from '../button';
import { FieldError } from '../field-error';
import { Row } from '../row';
import { SyncBadge } from '../sync-badge';

/** The pending badge, or the reason for a refusal with a link to Retry and Discard. */
export function QueuedWriteStatus({ write: { failure } }: { write: StoredWrite }) {
  const { t } = useTranslation('trades');
  const getErrorMessage = useErrorMessage();
  return (
    <View style={styles.status}>
      <Row wrap>
        {failure && (
          <Button
            variant="text"
            label={t('resolveFailure')}
            onPress={() => router.push('/outbox')}
          />
        )}
        <SyncBadge status={failure ? 'failed' : 'pending'} />
      </Row>
      <FieldError message={failure && getErrorMessage(failure)} />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { alignItems: 'flex-end', gap: spacing.xxs },
});
