import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { StoreSummary } from '@/api';
import { ProductRow } from '@/components/products/product-row';
import { Sheet, useRequestClose } from '@/components/sheet';
import type { ShelfItem } from '@/services/prices/shelf-items';

import { PriceForm } from './price-form';

function ProductLink({ product }: Pick<ShelfItem, 'product'>) {
  const requestClose = useRequestClose();

  async function openProduct() {
    if (await requestClose()) router.push(`/products/${product.id}`);
  }

  return <ProductRow product={product} onPress={() => void openProduct()} />;
}

interface PriceSheetProps {
  store: StoreSummary;
  /** Null closes the sheet. */
  item: ShelfItem | null;
  onClose: () => void;
}

export function PriceSheet({ store, item, onClose }: PriceSheetProps) {
  const { t } = useTranslation('stores');
  return (
    <Sheet
      visible={item !== null}
      onClose={onClose}
      title={t('pad.title', { name: item?.product.name })}
      header={item && <ProductLink product={item.product} />}
    >
      {item && <PriceForm key={item.product.id} store={store} item={item} onSaved={onClose} />}
    </Sheet>
  );
}
