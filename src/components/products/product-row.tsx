import type { ComponentProps } from 'react';

import type { ProductSummary } from '@/api';
import { ProductArtwork } from '@/components/artwork/product-artwork';
import { CheckMark } from '@/components/checkbox';
import { ListRow } from '@/components/list-row';
import { sizes } from '@/constants/theme';
import { useIsArtworkHidden } from '@/hooks/use-is-narrow';

import { useRrpLabel } from './use-rrp-label';

interface ProductRowProps extends Pick<ComponentProps<typeof ListRow>, 'onPress' | 'trailing'> {
  product: ProductSummary;
  /** Makes the row a checkbox. */
  selected?: boolean;
}

export function ProductRow({ product, selected, ...rowProps }: ProductRowProps) {
  const getRrpLabel = useRrpLabel();
  const isArtworkHidden = useIsArtworkHidden();
  const checkboxProps = selected !== undefined && {
    role: 'checkbox' as const,
    'aria-checked': selected,
    trailing: <CheckMark checked={selected} />,
  };
  return (
    <ListRow
      leading={!isArtworkHidden && <ProductArtwork type={product.type} size={sizes.touchTarget} />}
      title={product.name}
      subtitle={getRrpLabel(product)}
      {...checkboxProps}
      {...rowProps}
    />
  );
}
