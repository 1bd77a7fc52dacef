import { View } from 'react-native';

import { ChipGroup, type Option } from '@/components/chip-group';
import { FieldError } from '@/components/field-error';
import { Text } from '@/components/text';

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
      <Text variant="captionStrong" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ChipGroup accessibilityLabel={label} {...groupProps} />
      <FieldError message={error} />
    </View>
  );
}
