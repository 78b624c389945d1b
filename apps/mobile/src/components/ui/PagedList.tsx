import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import { colors, space } from '@/constants/theme';
import { useMovedRows } from '@/hooks/ui/use-moved-rows';
import type { PagedQuery } from '@/hooks/ui/use-paged-query';
import { usePullToRefresh } from '@/hooks/ui/use-pull-to-refresh';
import { Button } from './Button';
import { BlankState, type BlankStateProps, Unloaded } from './States';

type Props<T> = {
  /** From `usePagedQuery`; a plain query of an array also fits. */
  query: PagedQuery<T>;
  renderItem: (item: T) => ReactElement;
  empty: BlankStateProps;
  skeleton?: ReactNode;
  header?: ReactElement;
  columns?: number;
};

/**
 * A list with its loading, empty and error states, pull to refresh and further pages. A row that
 * has just moved takes no tap, since that was aimed at the one before. A grid's tiles only open
 * something, and always do.
 */
export function PagedList<T extends { id: string }>({
  query,
  renderItem,
  empty,
  skeleton,
  header,
  columns = 1,
}: Props<T>) {
  const refresh = usePullToRefresh(query.refetch);
  const { movedFrom, watchHeight } = useMovedRows(query.data);
  const isGrid = columns > 1;
  const loadMore = () => void query.fetchNextPage?.({ cancelRefetch: false });
  const canLoadMore = query.hasNextPage && !query.isFetching;
  return (
    <FlatList
      key={columns}
      data={query.data}
      numColumns={columns}
      keyExtractor={(item) => item.id}
      renderItem={({ item, index }) =>
        isGrid ? (
          <View style={[styles.cell, { width: `${100 / columns}%` }]}>{renderItem(item)}</View>
        ) : (
          <View onLayout={watchHeight(item.id, index)} style={styles.row}>
            {renderItem(item)}
            {index >= movedFrom && (
              <View testID="moved-row" collapsable={false} style={StyleSheet.absoluteFill} />
            )}
          </View>
        )
      }
      columnWrapperStyle={isGrid ? styles.gridRow : undefined}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshControl={<RefreshControl {...refresh} />}
      onEndReached={canLoadMore && !query.isFetchNextPageError ? loadMore : undefined}
      onEndReachedThreshold={1}
      ListHeaderComponent={header && <View onLayout={watchHeight('header', 0)}>{header}</View>}
      ListHeaderComponentStyle={styles.row}
      ListEmptyComponent={
        query.data ? <BlankState {...empty} /> : <Unloaded query={query} skeleton={skeleton} />
      }
      ListFooterComponent={
        query.isFetchingNextPage ? (
          <ActivityIndicator aria-label="Loading more" color={colors.accentBright} />
        ) : canLoadMore ? (
          <Button
            variant="text"
            label={query.isFetchNextPageError ? "Couldn't load more. Retry" : 'Show more'}
            onPress={loadMore}
          />
        ) : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.lg, paddingTop: space.sm },
  row: { marginBottom: space.md },
  gridRow: { marginHorizontal: -space.md / 2, marginBottom: space.xl },
  cell: { paddingHorizontal: space.md / 2 },
});
