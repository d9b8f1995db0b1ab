import type { Page } from '@hemstund/contract';
import { FlashList } from '@shopify/flash-list';
import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { itemsOf } from '../../utils/itemsOf';
import { ErrorState, LoadingState, QueryView } from './States';
import { useHasNoSize } from './useHasNoSize';

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>;
  renderItem: (item: Item) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
}

const Gap = () => <View style={styles.gap} />;

/** A list that fetches its next page near the end. It is the body of a `<Screen scroll={false}>`. */
export function PagedList<Item extends { id: string }>({ query, renderItem, empty, header }: Props<Item>) {
  if (useHasNoSize()) return null;

  const fetchMore = () => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };

  return (
    <FlashList
      data={itemsOf(query.data)}
      keyExtractor={(item) => item.id}
      renderItem={({ item }) => renderItem(item)}
      onEndReached={fetchMore}
      // Otherwise an item that arrives at the top stays out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponent={header && <View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <View style={styles.empty}>
          <QueryView query={query}>{() => empty}</QueryView>
        </View>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <LoadingState />}
          {query.isFetchNextPageError && <ErrorState error={query.error} onRetry={fetchMore} />}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: space.lg },
  header: { gap: space.lg, paddingBottom: space.lg },
  empty: { paddingTop: space.xxl },
  gap: { height: space.md },
});
