import { StyleSheet } from 'react-native';

import type { Meeting } from '@/api';
import { useFormat } from '@/hooks/use-format';

import { Icon } from '../icon';
import { Row } from '../row';
import { Text } from '../text';

export function MeetingLine({ meeting }: { meeting: Meeting }) {
  const { formatDateTime } = useFormat();
  return (
    <Row>
      {meeting.isVerified ? (
        <Icon name="shield-checkmark-outline" size="sm" color="success" />
      ) : (
        <Icon name="warning-outline" size="sm" color="warning" />
      )}
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {`${formatDateTime(meeting.startsAt)} · ${meeting.store.name}`}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
