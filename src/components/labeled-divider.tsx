import { StyleSheet, View } from 'react-native';

import { Divider } from './divider';
import { Row } from './row';
import { Text } from './text';

/** Separates two alternatives: "or". */
export function LabeledDivider({ label }: { label: string }) {
  const line = (
    <View style={styles.line}>
      <Divider />
    </View>
  );
  return (
    <Row gap="sm">
      {line}
      <Text variant="caption">{label}</Text>
      {line}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { flex: 1 },
});
