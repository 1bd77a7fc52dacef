import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Row } from './row';
import { Text } from './text';

export function SectionTitle({ title, caption }: { title: string; caption?: string }) {
  return (
    <Row wrap gap="xxs" align="baseline" justify="space-between" style={styles.row}>
      <Text variant="sectionTitle" role="heading">
        {title}
      </Text>
      {caption ? <Text variant="caption">{caption}</Text> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.xs },
});
