import type { Product, Store } from '@home-delivery/core';
import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { clsx } from 'clsx';
import type { Ref } from 'react';
import { View } from 'react-native';
import { ProductRow } from '@/components/products/product-row';
import { Divider } from '@/components/ui/divider';
import { PagedList } from '@/components/ui/paged-list';
import { Text } from '@/components/ui/text';
import type { ProductListing } from '@/services/stores';

export type ProductListRow =
  | { type: 'heading'; section: string }
  | { type: 'product'; product: Product; isFirst: boolean; isLast: boolean };

/** One flat row for each heading and product, so that a section of any length is virtualised. */
export function toListRows(
  products: Product[],
  { bySection }: { bySection: boolean },
): ProductListRow[] {
  return products.flatMap((product, index) => {
    const isApart = (other?: Product) => !other || (bySection && other.section !== product.section);
    const [isFirst, isLast] = [isApart(products[index - 1]), isApart(products[index + 1])];
    const row = { type: 'product', product, isFirst, isLast } as const;
    return isFirst && bySection ? [{ type: 'heading', section: product.section }, row] : [row];
  });
}

function Row({ row, store }: { row: ProductListRow; store: Store }) {
  if (row.type === 'heading') {
    return (
      <Text variant="row" heading={2} className="px-5 pb-2 pt-3">
        {row.section}
      </Text>
    );
  }
  return (
    <View
      className={clsx(
        'mx-5 border-x border-outline bg-card px-3',
        row.isFirst && 'rounded-t-card border-t',
        row.isLast && 'mb-2 rounded-b-card border-b',
      )}
    >
      {!row.isFirst && <Divider />}
      <ProductRow product={row.product} store={store} />
    </View>
  );
}

interface ProductListProps extends Omit<FlashListProps<ProductListRow>, 'renderItem'> {
  store: Store;
  paging: ProductListing;
  topKey?: string;
  ref?: Ref<FlashListRef<ProductListRow>>;
}

export function ProductList({ store, ...list }: ProductListProps) {
  return (
    <PagedList
      renderItem={({ item }) => <Row row={item} store={store} />}
      keyExtractor={(row) => (row.type === 'heading' ? `section:${row.section}` : row.product.id)}
      getItemType={(row) => row.type}
      contentContainerStyle={{ paddingBottom: 16 }}
      {...list}
    />
  );
}
