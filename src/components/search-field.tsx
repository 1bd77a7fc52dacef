import { useTranslation } from 'react-i18next';

import { IconButton } from './icon-button';
import { TextField, type TextFieldProps } from './text-field';

interface SearchFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

const MAX_QUERY_LENGTH = 100;

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      hideLabel
      role="searchbox"
      icon="search-outline"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      trailing={
        props.value !== '' && (
          <IconButton
            variant="plain"
            icon="close-circle"
            accessibilityLabel={t('actions.clearSearch')}
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
