import { useTranslation } from 'react-i18next';

import { zPurchaseMode, zStockLevel } from '@/api/zod.gen';

const PRODUCT_TYPES = ['etb', 'display', 'booster', 'box', 'other'] as const;

/** The labelled values of a `ChipGroup`, in the same order on every screen. */
export function useRestockOptions() {
  const { t } = useTranslation();
  return {
    productTypes: PRODUCT_TYPES.map((value) => ({ value, label: t(`productTypes.${value}`) })),
    levels: zStockLevel.options.map((value) => ({ value, label: t(`levels.${value}`) })),
    purchaseModes: zPurchaseMode.options.map((value) => ({
      value,
      label: t(`purchaseModes.${value}`),
    })),
  };
}
