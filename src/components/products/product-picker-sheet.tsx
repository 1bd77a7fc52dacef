import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CatalogueProduct } from '@/api';
import { SearchField } from '@/components/search-field';
import { Sheet } from '@/components/sheet';

import { ProductResults } from './product-results';

interface ProductPickerProps {
  onClose: () => void;
  /** The caller closes the sheet, or keeps it open to select several products. */
  onSelect: (product: CatalogueProduct) => void;
  /** Shows checkboxes. */
  selectedIds?: readonly string[];
}

function ProductPicker({ onClose, ...resultProps }: ProductPickerProps) {
  const { t } = useTranslation('stores');
  const [query, setQuery] = useState('');
  return (
    <>
      <SearchField label={t('picker.search')} value={query} onChangeText={setQuery} />
      <ProductResults query={query} onLeave={onClose} {...resultProps} />
    </>
  );
}

export function ProductPickerSheet({
  visible,
  ...props
}: ProductPickerProps & { visible: boolean }) {
  const { t } = useTranslation('stores');
  return (
    <Sheet fullHeight visible={visible} onClose={props.onClose} title={t('picker.title')}>
      <ProductPicker {...props} />
    </Sheet>
  );
}
