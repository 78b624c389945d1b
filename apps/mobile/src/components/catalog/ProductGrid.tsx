import type { Product } from '@ar-clothing/contract';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { type BlankStateProps, PagedList, Skeleton } from '@/components/ui';
import { PHOTO_ASPECT, radius, space } from '@/constants/theme';
import type { PagedQuery } from '@/hooks/ui/use-paged-query';

type Props = {
  query: PagedQuery<Product>;
  empty: BlankStateProps;
  renderItem: (product: Product) => ReactElement;
};

function GridSkeleton({ columns }: { columns: number }) {
  return (
    <View style={styles.grid}>
      {Array.from({ length: columns * 2 }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${100 / columns}%` }]}>
          <Skeleton style={styles.picture} />
          <Skeleton />
          <Skeleton style={styles.price} />
        </View>
      ))}
    </View>
  );
}

export function ProductGrid(list: Props) {
  const { width } = useWindowDimensions();
  const columns = width >= 1200 ? 4 : width >= 768 ? 3 : 2;
  return <PagedList {...list} columns={columns} skeleton={<GridSkeleton columns={columns} />} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.md / 2 },
  cell: { gap: space.sm, paddingHorizontal: space.md / 2, marginBottom: space.xxl },
  picture: { aspectRatio: PHOTO_ASPECT, borderRadius: radius.photo },
  price: { width: '50%' },
});
