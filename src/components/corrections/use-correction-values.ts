import { useTranslation } from 'react-i18next';

import type { CorrectionField } from '@/api';
import { zStoreKind } from '@/api/zod.gen';
import type { Option } from '@/components/chip-group';
import { useRestockOptions } from '@/components/restocks/use-restock-options';
import { useFormat } from '@/hooks/use-format';

export function useCorrectionValues() {
  const { t } = useTranslation(['corrections', 'common']);
  const { formatMoney } = useFormat();
  const { productTypes, levels, purchaseModes } = useRestockOptions();

  /** The values of a field that is a choice; undefined for a field that is typed. */
  function listOptions(field: CorrectionField): Option<string>[] | undefined {
    switch (field) {
      case 'kind':
        return zStoreKind.options.map((value) => ({
          value,
          label: t(`common:storeKindsLong.${value}`),
        }));
      case 'status':
        return (['active', 'closed'] as const).map((value) => ({
          value,
          label: t(`storeStatuses.${value}`),
        }));
      case 'type':
        return productTypes;
      case 'level':
        return levels;
      case 'purchase_mode':
        return purchaseModes;
      default:
        return undefined;
    }
  }

  /** Formats a current or proposed value as the server stores it. An absent one is a dash. */
  function formatValue(field: CorrectionField, value: string | null | undefined): string {
    if (field === 'rrp_eur' || !value) return formatMoney(value || null);
    // A suggested product is described by its type.
    const options = listOptions(field === 'creation' ? 'type' : field);
    return options?.find((option) => option.value === value)?.label ?? value;
  }

  return { listOptions, formatValue };
}
