import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ChipGroup } from '@/components/chip-group';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import { Row } from '@/components/row';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { SwitchRow } from '@/components/switch-row';
import { Text } from '@/components/text';
import { MAX_RADIUS_KM } from '@/constants/alert-radius';
import { spacing } from '@/constants/theme';
import { useCurrentUser } from '@/services/users/current-user';
import {
  DEFAULT_FILTERS,
  updateFilters,
  useRestockFilterStore,
} from '@/stores/restock-filter-store';

const CHANNELS = [null, 'in_store', 'online'] as const;
const PHYSICAL_STORE_KINDS = ['specialist', 'supermarket', 'toy'] as const;
const RADIUS_OPTIONS_KM = [5, 10, 25, MAX_RADIUS_KM];

function FilterSection({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <Text variant="overline" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

function FilterFields() {
  const { t } = useTranslation(['restocks', 'common']);
  const options = useRestockOptions();
  const { alertRadiusKm } = useCurrentUser();
  const filters = useRestockFilterStore((state) => state.filters);
  const radiusOptionsKm = [...new Set([...RADIUS_OPTIONS_KM, alertRadiusKm])].sort((a, b) => a - b);

  return (
    <>
      <FilterSection title={t('filters.productTypes')}>
        <ChipGroup
          multiple
          accessibilityLabel={t('filters.productTypes')}
          options={options.productTypes}
          value={filters.productTypes}
          onChange={(productTypes) => updateFilters({ productTypes })}
        />
      </FilterSection>
      <FilterSection title={t('filters.channel')}>
        <ChipGroup
          accessibilityLabel={t('filters.channel')}
          options={CHANNELS.map((value) => ({
            value,
            label: t(`filters.channels.${value ?? 'all'}`),
          }))}
          value={filters.channel}
          onChange={(channel) => updateFilters({ channel })}
        />
      </FilterSection>
      <FilterSection title={t('filters.storeKinds')}>
        <ChipGroup
          multiple
          accessibilityLabel={t('filters.storeKinds')}
          options={PHYSICAL_STORE_KINDS.map((value) => ({
            value,
            label: t(`common:storeKinds.${value}`),
          }))}
          value={filters.storeKinds}
          onChange={(storeKinds) => updateFilters({ storeKinds })}
        />
      </FilterSection>
      <FilterSection title={t('filters.purchaseModes')}>
        <ChipGroup
          multiple
          accessibilityLabel={t('filters.purchaseModes')}
          options={options.purchaseModes}
          value={filters.purchaseModes}
          onChange={(purchaseModes) => updateFilters({ purchaseModes })}
        />
      </FilterSection>
      <FilterSection title={t('filters.radius')}>
        <ChipGroup
          accessibilityLabel={t('filters.radius')}
          options={radiusOptionsKm.map((value) => ({
            value,
            label: t('filters.radiusOption', { radiusKm: value }),
          }))}
          value={filters.radiusKm ?? alertRadiusKm}
          onChange={(value) => updateFilters({ radiusKm: value === alertRadiusKm ? null : value })}
        />
      </FilterSection>
      <SwitchRow
        title={t('filters.followedOnly')}
        value={filters.followedOnly}
        onChange={(followedOnly) => updateFilters({ followedOnly })}
      />
    </>
  );
}

/** Each change applies at once, to the list or the map behind the sheet. */
export function FilterSheet({ visible, onClose }: { visible: boolean; onClose: () => void }) {
  const { t } = useTranslation('restocks');
  return (
    <Sheet visible={visible} onClose={onClose} title={t('filters.title')}>
      <FilterFields />
      <SheetFooter>
        <Row>
          <Button
            variant="secondary"
            label={t('filters.resetShort')}
            onPress={() => updateFilters(DEFAULT_FILTERS)}
          />
          <Button grow label={t('filters.apply')} onPress={onClose} />
        </Row>
      </SheetFooter>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xxs / 2 },
});
