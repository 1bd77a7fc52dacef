import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Channel, NearbyStore } from '@/api';
import { Button } from '@/components/button';
import { CheckMark } from '@/components/checkbox';
import { ListSkeleton } from '@/components/skeleton';
import { StoreRow } from '@/components/stores/store-row';
import { Text } from '@/components/text';
import { useNearbyStores, useOnlineStores } from '@/services/stores/store-queries';

import { StorePickerSheet } from './store-picker-sheet';

const SUGGESTED_STORE_COUNT = 3;

interface StoreFieldProps {
  channel: Channel;
  value: NearbyStore | null;
  onChange: (store: NearbyStore) => void;
}

export const StoreField = memo(function StoreField({ channel, value, onChange }: StoreFieldProps) {
  const { t } = useTranslation('report');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const nearbyStores = useNearbyStores();
  const onlineStores = useOnlineStores();
  const { data: stores = [], isLoading } = channel === 'online' ? onlineStores : nearbyStores;
  const openPicker = () => setIsPickerVisible(true);

  const suggestions = (
    <View>
      {isLoading && <ListSkeleton rowCount={1} />}
      {!isLoading && stores.length === 0 && (
        <Text color="textSecondary">{t('store.noSuggestion')}</Text>
      )}
      {stores.slice(0, SUGGESTED_STORE_COUNT).map((store) => (
        <StoreRow
          key={store.id}
          store={store}
          trailing={<CheckMark checked={false} />}
          onPress={() => onChange(store)}
        />
      ))}
      <Button
        variant="text"
        icon="search-outline"
        label={t(`store.search.${channel}`)}
        onPress={openPicker}
      />
    </View>
  );

  return (
    <>
      {value ? (
        <StoreRow
          store={value}
          trailing={
            <Button
              variant="text"
              label={t('store.change')}
              accessibilityLabel={t('store.changeLabel')}
              onPress={openPicker}
            />
          }
        />
      ) : (
        suggestions
      )}
      <StorePickerSheet
        visible={isPickerVisible}
        suggestions={stores}
        onClose={() => setIsPickerVisible(false)}
        onSelect={(store) => {
          setIsPickerVisible(false);
          onChange(store);
        }}
      />
    </>
  );
});
