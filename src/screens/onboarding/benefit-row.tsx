import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/icon';
import { IconTile } from '@/components/icon-tile';
import { Row } from '@/components/row';
import { Text } from '@/components/text';

export function BenefitRow({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row gap="panelGap">
      <IconTile icon={icon} />
      <Text color="textSecondary" style={styles.text}>
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
