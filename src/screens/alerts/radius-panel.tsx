import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Panel } from '@/components/panel';
import { Row } from '@/components/row';
import { Slider } from '@/components/slider';
import { Text } from '@/components/text';
import { MAX_RADIUS_KM, MIN_RADIUS_KM } from '@/constants/alert-radius';
import { storeCountsQuery } from '@/services/stores/store-queries';
import { useCurrentUser } from '@/services/users/current-user';

interface RadiusPanelProps {
  radiusKm: number;
  onChange: (radiusKm: number) => void;
}

export function RadiusPanel({ radiusKm, onChange }: RadiusPanelProps) {
  const { t } = useTranslation('alerts');
  const area = useCurrentUser().home.name;
  const [draggedRadiusKm, setDraggedRadiusKm] = useState<number | null>(null);
  const shownRadiusKm = draggedRadiusKm ?? radiusKm;
  const storeCount = useQuery(storeCountsQuery).data?.countsByRadiusKm[shownRadiusKm];
  const formatRadius = (value: number) => t('settings.kilometres', { value });

  return (
    <Panel>
      <Row>
        <View style={styles.text}>
          <Text variant="overline" role="heading">
            {t('settings.radius')}
          </Text>
          <Text variant="caption">
            {storeCount === undefined
              ? t('settings.area', { area })
              : t('settings.storesInArea', { area, count: storeCount })}
          </Text>
        </View>
        <Text variant="screenTitle">{formatRadius(shownRadiusKm)}</Text>
      </Row>
      <Slider
        accessibilityLabel={t('settings.radius')}
        value={radiusKm}
        min={MIN_RADIUS_KM}
        max={MAX_RADIUS_KM}
        formatValue={formatRadius}
        onChange={setDraggedRadiusKm}
        onCommit={(value) => {
          setDraggedRadiusKm(null);
          onChange(value);
        }}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({ text: { flex: 1 } });
