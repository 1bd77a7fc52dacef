import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import type { NearbyStore } from '@/api';
import { IconTile } from '@/components/icon-tile';
import { ListRow } from '@/components/list-row';
import { useFormat } from '@/hooks/use-format';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';
import { memoizeByValue } from '@/lib/memoize-by-value';

import { STORE_KIND_ICONS } from './store-kind-icons';

const POSTCODE_PATTERN = /(^|, )\d{4,5} (?=[^,]+$)/;

interface StoreRowProps extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> {
  store: NearbyStore;
}

/** The address is there because the branches of a chain all have the same name. */
export function StoreRow({ store, ...rowProps }: StoreRowProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormat();
  const isArtworkHidden = useIsArtworkHidden();
  const details = [
    store.distanceKm !== null && formatDistance(store.distanceKm),
    store.address.replace(POSTCODE_PATTERN, '$1') || t(`storeKindsLong.${store.kind}`),
    store.country !== 'FR' && t(`countries.${store.country}`),
  ];
  return (
    <ListRow
      leading={!isArtworkHidden && <IconTile icon={STORE_KIND_ICONS[store.kind]} />}
      title={store.name}
      subtitle={details.filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}

interface StoreOptionProps {
  store: NearbyStore;
  /** Must be stable across keystrokes. */
  onSelect: (store: NearbyStore) => void;
}

/** A search result. */
export const StoreOption = memoizeByValue(function StoreOption({
  store,
  onSelect,
}: StoreOptionProps) {
  return <StoreRow store={store} onPress={() => onSelect(store)} />;
});
