import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { CountBadge } from '@/components/count-badge';
import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';
import { Row } from '@/components/row';
import { RowGroup } from '@/components/row-group';
import { useQueueItemCount } from '@/services/moderation/moderation-queries';

export function ModerationPanel() {
  const { t } = useTranslation('moderation');
  const count = useQueueItemCount();
  return (
    <RowGroup>
      <ListRow
        icon="shield-checkmark-outline"
        title={t('title')}
        subtitle={count > 0 ? t('queue.itemCount', { count }) : t('summary')}
        trailing={
          <Row>
            <CountBadge count={count} />
            <Icon name="chevron-forward" size="sm" color="textMuted" />
          </Row>
        }
        onPress={() => router.push('/moderation')}
      />
    </RowGroup>
  );
}
