import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { NearbyStore } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { QueryView } from '@/components/query-view';
import { SearchField } from '@/components/search-field';
import { ListSkeleton } from '@/components/skeleton';
import { StoreRow } from '@/components/stores/store-row';
import { Text } from '@/components/text';
import { foldAccents } from '@/lib/fold-accents';
import { useMeetingPlaces } from '@/services/trades/meeting-queries';

const MIN_PLACE_COUNT_FOR_SEARCH = 7;

interface MeetingPlacesProps {
  onSelect: (place: NearbyStore) => void;
  onRequestPlace: () => void;
}

export function MeetingPlaces({ onSelect, onRequestPlace }: MeetingPlacesProps) {
  const { t } = useTranslation('trades');
  const query = useMeetingPlaces();
  const [searchText, setSearchText] = useState('');
  const requestAction = { label: t('meetingRequest.title'), onPress: onRequestPlace };

  function renderPlaces(places: NearbyStore[]) {
    if (places.length === 0) {
      return (
        <EmptyState
          compact
          illustration="safety"
          title={t('meeting.emptyTitle')}
          message={t('meeting.emptyMessage')}
          action={requestAction}
        />
      );
    }
    const foldedSearch = foldAccents(searchText.trim());
    const results = places.filter((place) =>
      foldAccents(`${place.name} ${place.address}`).includes(foldedSearch),
    );
    return (
      <>
        <Text variant="overline" role="heading">
          {t('meeting.places')}
        </Text>
        {places.length >= MIN_PLACE_COUNT_FOR_SEARCH && (
          <SearchField
            label={t('meeting.searchPlaces')}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
        <View role="group" aria-label={t('meeting.places')}>
          {results.map((place) => (
            <StoreRow key={place.id} store={place} onPress={() => onSelect(place)} />
          ))}
        </View>
        {results.length === 0 && <Text color="textSecondary">{t('meeting.noSearchResult')}</Text>}
        <Button variant="secondary" icon="shield-checkmark-outline" {...requestAction} />
      </>
    );
  }

  return (
    <QueryView compact query={query} skeleton={<ListSkeleton rowCount={2} />}>
      {renderPlaces}
    </QueryView>
  );
}
