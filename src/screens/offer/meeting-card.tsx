import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Meeting } from '@/api';
import { IconButton } from '@/components/icon-button';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { Panel } from '@/components/panel';
import { useOpenDirections } from '@/components/stores/use-open-directions';
import { spacing } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { useIsNarrow } from '@/hooks/use-is-narrow';

export function MeetingCard({ meeting: { store, startsAt, isVerified } }: { meeting: Meeting }) {
  const { t } = useTranslation('trades');
  const { formatDateTime } = useFormat();
  const openDirections = useOpenDirections();
  const isNarrow = useIsNarrow();
  const tone = isVerified ? 'success' : 'warning';
  const verification = t(isVerified ? 'meeting.verified' : 'meeting.unverified');

  return (
    <Panel tone={tone} style={styles.panel}>
      <ListRow
        leading={
          !isNarrow && (
            <IconTile
              tone={tone}
              icon={isVerified ? 'shield-checkmark-outline' : 'warning-outline'}
            />
          )
        }
        title={store.name}
        subtitle={[formatDateTime(startsAt), store.address, verification]
          .filter(Boolean)
          .join('\n')}
        trailing={
          <IconButton
            icon="navigate-outline"
            accessibilityLabel={t('meeting.directions', { name: store.name })}
            onPress={() => openDirections(store)}
          />
        }
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.xxs },
});
