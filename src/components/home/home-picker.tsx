import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Keyboard, StyleSheet, View } from 'react-native';

import type { Country, HomeInput, Place } from '@/api';
import { Banner } from '@/components/banner';
import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { LabeledDivider } from '@/components/labeled-divider';
import { SegmentedControl } from '@/components/segmented-control';
import { TextField } from '@/components/text-field';
import { colors, spacing } from '@/constants/theme';
import { useErrorMessage } from '@/hooks/use-error-message';
import { ApiError } from '@/services/http/api-error';
import { usePositionLookup, usePostcodeLookup } from '@/services/postcodes/place-mutations';

export interface HomeChoice {
  /** The body that the API takes. */
  input: HomeInput;
  name: string;
}

interface HomePickerProps {
  canUseGeolocation: boolean;
  value: HomeChoice | null;
  onChange: (choice: HomeChoice | null) => void;
}

const COUNTRIES = ['FR', 'BE', 'CH', 'LU'] as const;

const EXAMPLE_POSTCODES: Record<Country, string> = {
  FR: '69003',
  BE: '1000',
  CH: '1204',
  LU: '1111',
};

function createPlaceChoice({ country, postcode, name }: Place): HomeChoice {
  return { input: { place: { country, postcode, name } }, name };
}

/** Chooses the home area from the blurred position or from a postcode. */
export function HomePicker({ canUseGeolocation, value, onChange }: HomePickerProps) {
  const { t } = useTranslation(['onboarding', 'common']);
  const getErrorMessage = useErrorMessage();
  const positionLookup = usePositionLookup();
  const postcodeLookup = usePostcodeLookup();
  const [country, setCountry] = useState<Country>(value?.input.place?.country ?? 'FR');
  const [postcode, setPostcode] = useState(value?.input.place?.postcode ?? '');

  function locateUser() {
    postcodeLookup.reset();
    positionLookup.mutate(undefined, {
      onSuccess: (result) => {
        if (result.status !== 'granted') return;
        setPostcode('');
        onChange({ input: { position: result.position }, name: result.place.name });
      },
    });
  }

  function lookUpPostcode(nextCountry: Country, text: string) {
    const postcodeLength = EXAMPLE_POSTCODES[nextCountry].length;
    const digits = text.replace(/\D/g, '').slice(0, postcodeLength);
    setCountry(nextCountry);
    setPostcode(digits);
    onChange(null);
    postcodeLookup.reset();
    if (digits.length < postcodeLength) return;
    positionLookup.reset();
    postcodeLookup.mutate(
      { country: nextCountry, postcode: digits },
      {
        onSuccess: ([centralPlace]) => {
          Keyboard.dismiss();
          if (centralPlace) onChange(createPlaceChoice(centralPlace));
        },
      },
    );
  }

  function selectCountry(nextCountry: Country) {
    const isSameFormat = postcode.length === EXAMPLE_POSTCODES[nextCountry].length;
    lookUpPostcode(nextCountry, isSameFormat ? postcode : '');
  }

  // One rural postcode can have dozens of places.
  const placeNames = (postcodeLookup.data ?? [])
    .map(({ name }) => name)
    .sort((first, second) => first.localeCompare(second, 'fr'));
  const positionStatus = positionLookup.data?.status;
  const { error: postcodeError } = postcodeLookup;
  const isPostcodeUnknown =
    postcodeError instanceof ApiError && postcodeError.code === 'postcode_not_found';

  return (
    <View style={styles.picker}>
      {canUseGeolocation && (
        <>
          <Button
            variant="secondary"
            icon="locate-outline"
            label={t('home.usePosition')}
            loading={positionLookup.isPending}
            onPress={locateUser}
          />
          {positionStatus && positionStatus !== 'granted' && (
            <Banner title={t(`home.position.${positionStatus}`)} message={t('home.fallback')} />
          )}
          {positionLookup.isError && <Banner title={getErrorMessage(positionLookup.error)} />}
          <LabeledDivider label={t('home.orPostcode')} />
        </>
      )}
      <SegmentedControl
        accessibilityLabel={t('home.country')}
        options={COUNTRIES.map((code) => ({ value: code, label: t(`common:countries.${code}`) }))}
        value={country}
        onChange={selectCountry}
      />
      <TextField
        label={t('home.postcode')}
        placeholder={t('home.postcodeExample', { postcode: EXAMPLE_POSTCODES[country] })}
        inputMode="numeric"
        autoComplete="postal-code"
        value={postcode}
        onChangeText={(text) => lookUpPostcode(country, text)}
        error={isPostcodeUnknown ? getErrorMessage(postcodeError) : null}
        trailing={
          postcodeLookup.isPending && (
            <ActivityIndicator color={colors.accent} style={styles.spinner} />
          )
        }
      />
      {postcodeError && !isPostcodeUnknown && (
        <Banner
          icon="cloud-offline-outline"
          title={getErrorMessage(postcodeError)}
          action={{
            label: t('common:actions.retry'),
            onPress: () => lookUpPostcode(country, postcode),
          }}
        />
      )}
      {placeNames.length > 1 && (
        <ChipGroup
          showLabel
          accessibilityLabel={t('home.place')}
          options={placeNames.map((name) => ({ value: name, label: name }))}
          value={value?.name}
          onChange={(name) => onChange({ input: { place: { country, postcode, name } }, name })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.panelGap },
  spinner: { marginRight: spacing.sm },
});
