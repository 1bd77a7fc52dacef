import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  applyOpacity,
  colors,
  opacities,
  radii,
  sizes,
  spacing,
  type Tone,
} from '@/constants/theme';

import { Text } from './text';
import { Touchable } from './touchable';

type PanelProps = {
  children: ReactNode;
  /** An overline above the content. */
  title?: string;
  /** Highlights the border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
  testID?: string;
} & (
  | { onPress: () => void; accessibilityLabel: string }
  | { onPress?: undefined; accessibilityLabel?: undefined }
);

export function Panel({ children, title, tone, style, testID, ...pressProps }: PanelProps) {
  const toneStyle = tone && { borderColor: applyOpacity(tone, opacities.panelBorder) };
  const containerProps = { testID, style: [styles.panel, toneStyle, style] };
  const content = (
    <>
      {title !== undefined && (
        <Text variant="overline" role="heading" color={tone}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  if (!pressProps.onPress) return <View {...containerProps}>{content}</View>;
  return (
    <Touchable {...containerProps} {...pressProps}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.panelGap,
    padding: spacing.panelPadding,
    borderRadius: radii.panel,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
});
