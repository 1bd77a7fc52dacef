import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ProductType } from '@/api';
import { Chip, ChipScroller } from '@/components/chip';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import {
  countActiveFilters,
  updateFilters,
  useRestockFilterStore,
} from '@/stores/restock-filter-store';

import { FilterSheet } from './filter-sheet';

export function FilterBar() {
  const { t } = useTranslation('restocks');
  const options = useRestockOptions();
  const filters = useRestockFilterStore((state) => state.filters);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { productTypes } = filters;
  // The chips beside the button already show the product types.
  const count = countActiveFilters({ ...filters, productTypes: [] });

  function toggleProductType(type: ProductType) {
    const otherTypes = productTypes.filter((candidate) => candidate !== type);
    updateFilters({
      productTypes: productTypes.includes(type) ? otherTypes : [...otherTypes, type],
    });
  }

  return (
    <>
      <ChipScroller>
        <Chip
          icon="options-outline"
          label={count > 0 ? t('filters.buttonWithCount', { count }) : t('filters.title')}
          selected={count > 0}
          onPress={() => setIsSheetVisible(true)}
        />
        <Chip
          role="radio"
          label={t('filters.all')}
          selected={productTypes.length === 0}
          onPress={() => updateFilters({ productTypes: [] })}
        />
        {options.productTypes.map(({ value: type, label }) => (
          <Chip
            key={type}
            role="checkbox"
            label={label}
            selected={productTypes.includes(type)}
            onPress={() => toggleProductType(type)}
          />
        ))}
      </ChipScroller>
      <FilterSheet visible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </>
  );
}
