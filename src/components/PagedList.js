import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { isValidElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, space } from '../theme.js';
import { useLayout } from '../utils/useLayout.js';
import Banner from './Banner.js';
import EmptyState from './EmptyState.js';
import QueryState from './QueryState.js';
import Skeleton from './Skeleton.js';

// A refresh may reorder the list, and the view should not follow a row to its new place.
const STAY_PUT = { disabled: true };

const keyOf = (item) => item.id;
const typeOf = (item) => item.rowType ?? 'card';

function spanRow(layout, item, index, columns) {
  layout.span = item.rowType ? columns : 1;
}

/**
 * The list of a `usePagedQuery`, in all its states. `empty` is an element or EmptyState's props. Pass `items` to mix
 * other rows in: one that has a `rowType` (a heading, an ad) spans both columns of a wide screen.
 */
export default function PagedList({ query, items = query.items, renderItem, header, footer, empty, ...props }) {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const isFocused = useIsFocused();

  const failure = (retry) => (
    <Banner
      tone="warning"
      message={query.error.message}
      action={{ label: t('common:retry'), onPress: () => retry() }}
    />
  );
  const emptyState = isValidElement(empty) ? empty : <EmptyState {...empty} />;

  return (
    <FlashList
      data={items}
      keyExtractor={keyOf}
      getItemType={typeOf}
      numColumns={isWide ? 2 : 1}
      overrideItemLayout={spanRow}
      renderItem={(row) => <View style={[styles.cell, styles.level]}>{renderItem(row)}</View>}
      ListHeaderComponent={
        header || query.isRefetchError ? (
          <View style={styles.cell}>
            {header}
            {query.isRefetchError && failure(query.refetch)}
          </View>
        ) : null
      }
      ListEmptyComponent={<View style={styles.cell}>{query.data ? emptyState : <QueryState query={query} />}</View>}
      ListFooterComponent={
        <View style={[styles.cell, styles.end]}>
          {query.isFetchingNextPage && <Skeleton cards={1} />}
          {query.isFetchNextPageError && !query.isFetching && failure(query.fetchNextPage)}
          {footer}
        </View>
      }
      // Rows of a covered screen can measure zero height, so its list would reach the end after every page.
      onEndReached={isFocused ? query.loadMore : undefined}
      onEndReachedThreshold={1}
      onRefresh={query.refresh}
      refreshing={query.isRefreshing}
      maintainVisibleContentPosition={STAY_PUT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...props}
    />
  );
}

const HALF_GAP = space.md / 2;

const styles = StyleSheet.create({
  content: { paddingHorizontal: sizes.gutter - HALF_GAP, paddingTop: HALF_GAP },
  cell: { gap: space.md, padding: HALF_GAP },
  level: { flexGrow: 1 },
  // Lets the last row scroll clear of a floating button.
  end: { paddingBottom: 80 },
});
