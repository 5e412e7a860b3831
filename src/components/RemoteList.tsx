import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  FlatList,
  RefreshControl,
  StyleSheet,
  View,
  type FlatListProps,
} from 'react-native';

import { CardListItem } from './Card';
import { useScreenContentStyle } from './layout/Screen';
import { RemoteQueryState } from './RemoteQueryState';
import { RetryBanner } from './RetryBanner';
import type { PagedQuery } from '../hooks/usePagedQuery';
import { SPACING, useTheme } from '../theme';

interface RemoteListProps<Item> extends Pick<FlatListProps<Item>, 'onViewableItemsChanged'> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Shown when the server's list has no items. */
  emptyState: ReactElement;
  /** Shown above the items in every state. */
  header?: ReactNode;
  /** Shown below the last item. */
  footer?: ReactNode;
  /** Gives each item its own card. By default the items are rows of one card. */
  hasSeparateCards?: boolean;
  /** Called on pull to refresh, for data on the screen besides `query`. */
  onRefresh?: () => unknown;
}

/** Returns `onEndReached`. The event fires once, so it is remembered while a refetch is running. */
function useNextPageRequest(query: PagedQuery<unknown>): () => void {
  const { hasNextPage, isFetching, isError, fetchNextPage } = query;
  const itemCount = query.data?.items.length ?? 0;
  const [reachedItemCount, setReachedItemCount] = useState<number | null>(null);
  const shouldFetch = reachedItemCount === itemCount && hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (shouldFetch) void fetchNextPage();
  }, [shouldFetch, fetchNextPage]);

  return () => setReachedItemCount(itemCount);
}

function NextPageState({ query }: { query: PagedQuery<unknown> }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return query.isError && !query.isFetching ? (
    <RetryBanner error={query.error} onRetry={query.fetchNextPage} />
  ) : (
    <ActivityIndicator accessibilityLabel={t('common.loading')} color={colors.accent} />
  );
}

/** A virtualised list of a paged query, with its states, paging and pull to refresh. */
export function RemoteList<Item>({
  query,
  getKey,
  renderItem,
  emptyState,
  header,
  footer,
  hasSeparateCards = false,
  onRefresh,
  onViewableItemsChanged,
}: RemoteListProps<Item>): ReactElement {
  const { colors } = useTheme();
  const contentStyle = useScreenContentStyle();
  const requestNextPage = useNextPageRequest(query);
  // Not `query.isRefetching`: a live update must not show the indicator.
  const [isRefreshing, setIsRefreshing] = useState(false);
  const items = query.data?.items ?? [];
  const hasItems = items.length > 0;

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await Promise.all([query.refetch(), onRefresh?.()]);
    setIsRefreshing(false);
  }

  return (
    <FlatList
      data={items}
      keyExtractor={getKey}
      contentContainerStyle={contentStyle}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReached={requestNextPage}
      onViewableItemsChanged={onViewableItemsChanged}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshList}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.surface}
        />
      }
      ListHeaderComponent={
        <>
          {header}
          {hasItems && query.isRefetchError && !query.isFetching && (
            <View style={styles.spaced}>
              <RetryBanner error={query.error} onRetry={query.refetch} />
            </View>
          )}
        </>
      }
      ListEmptyComponent={query.isSuccess ? emptyState : <RemoteQueryState query={query} />}
      ListFooterComponent={
        hasItems ? (
          <View style={styles.footer}>
            {query.hasNextPage ? <NextPageState query={query} /> : footer}
          </View>
        ) : null
      }
      renderItem={({ item, index }) => (
        <CardListItem
          isFirst={hasSeparateCards || index === 0}
          isLast={hasSeparateCards || index === items.length - 1}
          style={hasSeparateCards && styles.spaced}
        >
          {renderItem(item)}
        </CardListItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  spaced: { marginBottom: SPACING.md },
  footer: { marginTop: SPACING.md },
});
