import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, View } from 'react-native';

import type { Country } from '@/api';
import { FieldError } from '@/components/field-error';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { colors } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { getBoundsAround } from '@/lib/distance';
import type { Bounds, Position } from '@/lib/geo';
import { usePostcodeLookup } from '@/services/postcodes/place-mutations';

import { PositionPicker } from './position-picker';

const TOWN_RADIUS_KM = 2;
const STREET_RADIUS_KM = 0.3;

interface PositionFieldProps {
  country: Country;
  street: string;
  postcode: string;
  value: Position | null;
  onChange: (position: Position) => void;
  /** Called instead of opening the map while `postcode` is empty. */
  onPostcodeMissing: () => void;
}

/** Opens a map on the postcode, where the user points at the store. */
export function PositionField({ country, street, postcode, value, ...props }: PositionFieldProps) {
  const { t } = useTranslation('corrections');
  const getErrorMessage = useErrorMessage();
  const lookup = usePostcodeLookup();
  const [pickerBounds, setPickerBounds] = useState<Bounds | null>(null);

  function openPicker() {
    if (postcode.trim() === '') return props.onPostcodeMissing();
    Keyboard.dismiss();
    if (value) return setPickerBounds(getBoundsAround(value, STREET_RADIUS_KM));
    lookup.mutate(
      { country, postcode },
      {
        onSuccess: ([place]) =>
          place && setPickerBounds(getBoundsAround(place.position, TOWN_RADIUS_KM)),
      },
    );
  }

  return (
    <View>
      <ListRow
        leading={<IconTile icon={value ? 'checkmark' : 'location-outline'} />}
        title={t(value ? 'position.placed' : 'position.open')}
        subtitle={t(value ? 'position.placedHint' : 'position.openHint')}
        trailing={lookup.isPending ? <ActivityIndicator color={colors.accent} /> : undefined}
        onPress={openPicker}
      />
      <FieldError message={lookup.error && getErrorMessage(lookup.error)} />
      {pickerBounds && (
        <PositionPicker
          overline={street.trim() || postcode}
          initialBounds={pickerBounds}
          onClose={() => setPickerBounds(null)}
          onConfirm={(position) => {
            setPickerBounds(null);
            props.onChange(position);
          }}
        />
      )}
    </View>
  );
}
