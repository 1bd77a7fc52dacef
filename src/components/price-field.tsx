import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './text';
import { TextField, type TextFieldProps } from './text-field';

const MAX_PRICE_LENGTH = 14;

/** A field for an amount in euros. Its value is the typed text, which `parseCents` reads. */
export function PriceField(props: TextFieldProps) {
  const { t } = useTranslation();
  return (
    <TextField
      inputMode="decimal"
      returnKeyType="done"
      maxLength={MAX_PRICE_LENGTH}
      placeholder={t('priceField.placeholder')}
      trailing={
        <Text variant="price" color="textSecondary" style={styles.currency}>
          €
        </Text>
      }
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  currency: { marginRight: spacing.sm },
});
