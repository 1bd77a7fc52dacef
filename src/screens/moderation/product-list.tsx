import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { ProductRow } from '@/components/products/product-row';
import { QueryView } from '@/components/query-view';
import { RowGroup } from '@/components/row-group';
import { Sheet } from '@/components/sheet';
import { useProducts } from '@/services/products/product-queries';
import { useProductSearch } from '@/services/products/product-search';

import { ProductForm } from './product-form';

const MAX_RESULT_COUNT = 25;

export function ProductList({ query }: { query: string }) {
  const { t } = useTranslation('moderation');
  const catalogue = useProducts();
  const products = useProductSearch(query).slice(0, MAX_RESULT_COUNT);
  // An empty object opens the form for a new product.
  const [selection, setSelection] = useState<{ product?: CatalogueProduct } | null>(null);
  const closeSheet = () => setSelection(null);
  return (
    <>
      <Button
        variant="secondary"
        icon="add"
        label={t('product.add')}
        onPress={() => setSelection({})}
      />
      <QueryView query={catalogue}>
        {() =>
          products.length === 0 ? (
            <EmptyState
              illustration="search"
              title={t('catalogue.products.emptyTitle')}
              message={t('catalogue.products.emptyMessage')}
            />
          ) : (
            <RowGroup>
              {products.map((product) => (
                <ProductRow
                  key={product.id}
                  product={product}
                  onPress={() => setSelection({ product })}
                />
              ))}
            </RowGroup>
          )
        }
      </QueryView>
      <Sheet
        visible={selection !== null}
        onClose={closeSheet}
        title={t(selection?.product ? 'product.edit' : 'product.add')}
      >
        <ProductForm key={selection?.product?.id} {...selection} onDone={closeSheet} />
      </Sheet>
    </>
  );
}
