import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Divider } from './divider';
import { Panel } from './panel';
import { Text } from './text';

/** A panel that draws a divider between its children, under an optional overline. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {title !== undefined && (
        <Text variant="overline" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
      <Panel style={styles.panel}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  title: { marginVertical: spacing.xs, marginHorizontal: spacing.xxs },
  panel: { gap: 0, paddingVertical: spacing.xxs },
});
