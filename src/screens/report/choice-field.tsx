import { View } from 'react-native';

import { ChipGroup, type Option } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';

interface ChoiceFieldProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
  error: string | null;
}

export function ChoiceField<Value extends string>({
  label,
  error,
  ...groupProps
}: ChoiceFieldProps<Value>) {
  return (
    <View>
      <ChipGroup showLabel accessibilityLabel={label} {...groupProps} />
      <FieldError message={error} />
    </View>
  );
}
