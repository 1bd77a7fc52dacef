import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyStore } from '@/api';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { SearchField } from '@/components/search-field';
import { Text } from '@/components/text';
import { useFormat } from '@/hooks/use-format';
import { foldAccents } from '@/lib/fold-accents';

interface MeetingPlacesProps {
  places: NearbyStore[];
  onSelect: (place: NearbyStore) => void;
}

export function MeetingPlaces({ places, onSelect }: MeetingPlacesProps) {
  const { t } = useTranslation('trades');
  const { formatDistance } = useFormat();
  const [searchText, setSearchText] = useState('');
  const foldedSearch = foldAccents(searchText.trim());
  const results = places.filter((place) =>
    foldAccents(`${place.name} ${place.address}`).includes(foldedSearch),
  );

  return (
    <>
      <Text variant="overline" role="heading">
        {t('meeting.places')}
      </Text>
      <SearchField
        label={t('meeting.searchPlaces')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <View role="group" aria-label={t('meeting.places')}>
        {results.map((place) => (
          <ListRow
            key={place.id}
            leading={<IconTile icon="shield-checkmark-outline" tone="success" />}
            title={place.name}
            subtitle={place.address}
            value={place.distanceKm === null ? undefined : formatDistance(place.distanceKm)}
            onPress={() => onSelect(place)}
          />
        ))}
      </View>
      {results.length === 0 && <Text color="textSecondary">{t('meeting.noSearchResult')}</Text>}
    </>
  );
}
