import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api';
import { ProductRow } from '@/components/products/product-row';
import { Sheet } from '@/components/sheet';
import type { ShelfItem } from '@/services/prices/shelf-items';

import { PriceForm } from './price-form';

interface PriceSheetProps {
  store: StoreSummary;
  /** Null closes the sheet. */
  item: ShelfItem | null;
  onClose: () => void;
}

export function PriceSheet({ store, item, onClose }: PriceSheetProps) {
  const { t } = useTranslation('stores');

  function openProduct(productId: string) {
    onClose();
    router.push(`/products/${productId}`);
  }

  return (
    <Sheet
      visible={item !== null}
      onClose={onClose}
      title={t('pad.title', { name: item?.product.name })}
      header={
        item && <ProductRow product={item.product} onPress={() => openProduct(item.product.id)} />
      }
    >
      {item && <PriceForm key={item.product.id} store={store} item={item} onSaved={onClose} />}
    </Sheet>
  );
}
