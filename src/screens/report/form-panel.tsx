import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/icon';
import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Text } from '@/components/text';
import { applyOpacity, colors, opacities, radii, sizes, spacing } from '@/constants/theme';

const MARK_SIZE = 26;

interface FormPanelProps {
  number: number;
  title: string;
  isComplete: boolean;
  hasError: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function FormPanel({ number, title, isComplete, hasError, ...props }: FormPanelProps) {
  return (
    <View onLayout={(event) => props.onHeightChange(event.nativeEvent.layout.height)}>
      <Panel tone={hasError ? 'danger' : undefined} style={styles.panel}>
        <Row gap="panelGap">
          <View aria-hidden style={[styles.mark, isComplete && styles.completeMark]}>
            {isComplete ? (
              <Icon name="checkmark" size="sm" color="background" />
            ) : (
              <Text variant="captionStrong" color="accent" allowFontScaling={false}>
                {number}
              </Text>
            )}
          </View>
          <Text variant="price" role="heading" style={styles.title}>
            {title}
          </Text>
        </Row>
        {props.children}
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  mark: {
    width: MARK_SIZE,
    height: MARK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: applyOpacity('accent', opacities.selectedBorder),
  },
  completeMark: { backgroundColor: colors.accent },
  title: { flex: 1 },
});
