import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CONDITION_OPTIONS, useLanguageOptions } from '@/components/cards/copy-attributes-editor';
import { ChipGroup } from '@/components/chip-group';
import { Sheet } from '@/components/sheet';
import { SheetFooter } from '@/components/sheet-body';
import { Text } from '@/components/text';
import {
  LINE_TRAITS,
  SORT_ORDERS,
  type LineFilters,
  type SortOrder,
} from '@/services/binder/binder-lines';
import { useCurrentUser } from '@/services/users/current-user';

interface FiltersSheetProps {
  visible: boolean;
  onClose: () => void;
  sortOrder: SortOrder;
  onChangeSortOrder: (sortOrder: SortOrder) => void;
  /** Null for the wants, which only sort. */
  filters: LineFilters | null;
  onChangeFilters: (filters: LineFilters) => void;
}

export function FiltersSheet({
  sortOrder,
  onChangeSortOrder,
  filters,
  onChangeFilters,
  ...sheetProps
}: FiltersSheetProps) {
  const { t } = useTranslation('binder');
  const { isMinor } = useCurrentUser();
  const shownTraits = LINE_TRAITS.filter((trait) => trait !== 'forTrade' || !isMinor);
  const languageOptions = useLanguageOptions();
  return (
    <Sheet title={t('actions.sortAndFilter')} {...sheetProps}>
      <Text variant="overline">{t('filters.sort')}</Text>
      <ChipGroup
        accessibilityLabel={t('filters.sort')}
        options={SORT_ORDERS.map((value) => ({ value, label: t(`filters.sortOrders.${value}`) }))}
        value={sortOrder}
        onChange={onChangeSortOrder}
      />
      {filters && (
        <>
          <Text variant="overline">{t('filters.only')}</Text>
          <ChipGroup
            multiple
            accessibilityLabel={t('filters.only')}
            options={shownTraits.map((value) => ({ value, label: t(`filters.${value}`) }))}
            value={filters.traits}
            onChange={(traits) => onChangeFilters({ ...filters, traits })}
          />
          <Text variant="overline">{t('attributes.condition')}</Text>
          <ChipGroup
            multiple
            accessibilityLabel={t('attributes.condition')}
            options={CONDITION_OPTIONS}
            value={filters.conditions}
            onChange={(conditions) => onChangeFilters({ ...filters, conditions })}
          />
          <Text variant="overline">{t('attributes.language')}</Text>
          <ChipGroup
            multiple
            accessibilityLabel={t('attributes.language')}
            options={languageOptions}
            value={filters.languages}
            onChange={(languages) => onChangeFilters({ ...filters, languages })}
          />
        </>
      )}
      <SheetFooter>
        <Button label={t('filters.apply')} onPress={sheetProps.onClose} />
      </SheetFooter>
    </Sheet>
  );
}
