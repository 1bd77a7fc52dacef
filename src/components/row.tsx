import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface RowProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Row({ gap = 'xs', align = 'center', justify, wrap, style, ...props }: RowProps) {
  const layout = { gap: spacing[gap], alignItems: align, justifyContent: justify };
  return <View style={[styles.row, layout, wrap && styles.wrap, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
