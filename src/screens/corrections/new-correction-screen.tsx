import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct, Restock, StoreDetail } from '@/api';
import { StackHeader } from '@/components/header';
import { QueryView } from '@/components/query-view';
import { Screen } from '@/components/screen';
import type { QueryState } from '@/components/stale-banner';
import { useProductDetail } from '@/services/prices/price-queries';
import { useCatalogueProduct } from '@/services/products/product-queries';
import { useRestock } from '@/services/restocks/restock-queries';
import { useStore } from '@/services/stores/store-queries';

import { ChangeForm, type CorrectableField, type CorrectableFields } from './change-form';
import { NewProductForm } from './new-product-form';
import { NewStoreForm } from './new-store-form';

function listStoreFields({ name, address, kind, url, status }: StoreDetail): CorrectableFields {
  const physicalFields: CorrectableField[] = [
    { name: 'address', currentValue: address },
    { name: 'kind', currentValue: kind },
  ];
  return [
    { name: 'name', currentValue: name },
    ...(kind === 'online' ? [] : physicalFields),
    { name: 'url', currentValue: url },
    { name: 'status', currentValue: status },
  ];
}

function listProductFields({ name, type, rrpEur, ean }: CatalogueProduct): CorrectableFields {
  return [
    { name: 'rrp_eur', currentValue: rrpEur },
    { name: 'name', currentValue: name },
    { name: 'type', currentValue: type },
    { name: 'ean', currentValue: ean },
  ];
}

function listReportFields({ level, purchaseMode, url }: Restock): CorrectableFields {
  const onlineFields: CorrectableField[] = [
    { name: 'purchase_mode', currentValue: purchaseMode },
    { name: 'url', currentValue: url },
  ];
  return [
    { name: 'level', currentValue: level },
    ...(purchaseMode === null ? [] : onlineFields),
    { name: 'validity', currentValue: null },
  ];
}

/** The loading, offline or error state of the row to correct. */
function MissingTarget({ query }: { query: QueryState<unknown> }) {
  const { t } = useTranslation('corrections');
  return (
    <Screen header={<StackHeader title={t('form.title')} />}>
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

function StoreCorrection({ targetId }: { targetId: string }) {
  const query = useStore(targetId);
  const store = query.data;
  if (!store) return <MissingTarget query={query} />;
  return (
    <ChangeForm
      targetType="store"
      targetId={targetId}
      targetName={store.name}
      fields={listStoreFields(store)}
    />
  );
}

function ProductCorrection({ targetId }: { targetId: string }) {
  const query = useProductDetail(targetId);
  const catalogueProduct = useCatalogueProduct(targetId);
  const product = query.data?.product ?? catalogueProduct;
  if (!product) return <MissingTarget query={query} />;
  return (
    <ChangeForm
      targetType="product"
      targetId={targetId}
      targetName={product.name}
      fields={listProductFields(product)}
    />
  );
}

function ReportCorrection({ targetId }: { targetId: string }) {
  const query = useRestock(targetId);
  const restock = query.data;
  if (!restock) return <MissingTarget query={query} />;
  return (
    <ChangeForm
      targetType="report"
      targetId={targetId}
      targetName={restock.store.name}
      fields={listReportFields(restock)}
    />
  );
}

/** With `targetId`, corrects that row. Without it, suggests a missing store or product. */
export function NewCorrectionScreen() {
  const {
    targetType,
    targetId,
    name = '',
  } = useLocalSearchParams<{ targetType?: string; targetId?: string; name?: string }>();
  if (targetType === 'product') {
    return targetId ? (
      <ProductCorrection targetId={targetId} />
    ) : (
      <NewProductForm initialName={name} />
    );
  }
  if (!targetId) return <NewStoreForm initialName={name} />;
  return targetType === 'report' ? (
    <ReportCorrection targetId={targetId} />
  ) : (
    <StoreCorrection targetId={targetId} />
  );
}
