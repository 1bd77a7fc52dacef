import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes } from '@/constants/theme';

import { ListRow } from './list-row';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so that its text is part of the touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.checkedTrack]}>
          <View style={[styles.thumb, value && styles.checkedThumb]} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: sizes.border,
    borderColor: colors.borderInput,
    backgroundColor: colors.surfaceRaised,
  },
  checkedTrack: { borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, backgroundColor: colors.textMuted },
  checkedThumb: { alignSelf: 'flex-end', backgroundColor: colors.background },
});
