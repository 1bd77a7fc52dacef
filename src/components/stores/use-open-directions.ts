import * as Linking from 'expo-linking';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { StoreSummary } from '@/api';
import { showToast } from '@/stores/toast-store';

type Destination = Pick<StoreSummary, 'address' | 'lat' | 'lng'> & {
  positionApproximate?: boolean;
};

/** The link names the destination alone: the maps app finds the user's position itself. */
function buildDirectionsUrl({ address, lat, lng, positionApproximate }: Destination): string {
  const destination = encodeURIComponent(positionApproximate ? address : `${lat},${lng}`);
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${destination}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${destination}`,
  });
}

export function useOpenDirections() {
  const { t } = useTranslation('stores');
  return (store: Destination) =>
    void Linking.openURL(buildDirectionsUrl(store)).catch(() =>
      showToast({ tone: 'danger', message: t('store.directionsFailed') }),
    );
}
