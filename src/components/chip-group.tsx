import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip, CHIP_GAP } from './chip';
import type { IconName } from './icon';
import { Text } from './text';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

type ChipGroupProps<Value> = {
  accessibilityLabel: string;
  /** Displays `accessibilityLabel` above the chips, like the label of a `TextField`. */
  showLabel?: boolean;
  options: readonly Option<Value>[];
} & (
  | { multiple?: false; value: Value | null | undefined; onChange: (value: Value) => void }
  | { multiple: true; value: readonly Value[]; onChange: (values: Value[]) => void }
);

/** Wrapping chips for one choice, or for several with `multiple`. */
export function ChipGroup<Value extends string | number | null>(props: ChipGroupProps<Value>) {
  const selectedValues = props.multiple ? props.value : [props.value];

  function selectValue(value: Value) {
    if (!props.multiple) props.onChange(value);
    else if (props.value.includes(value)) props.onChange(props.value.filter((v) => v !== value));
    else props.onChange([...props.value, value]);
  }

  return (
    <View
      role={props.multiple ? 'group' : 'radiogroup'}
      aria-label={props.accessibilityLabel}
      style={styles.group}
    >
      {props.showLabel && (
        <Text variant="captionStrong" color="textSecondary" aria-hidden style={styles.label}>
          {props.accessibilityLabel}
        </Text>
      )}
      {props.options.map(({ value, label, icon }) => (
        <Chip
          key={String(value)}
          role={props.multiple ? 'checkbox' : 'radio'}
          label={label}
          icon={icon}
          selected={selectedValues.includes(value)}
          onPress={() => selectValue(value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: CHIP_GAP },
  label: { width: '100%', marginBottom: spacing.xxs },
});
