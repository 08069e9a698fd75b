import { FlatList, StyleSheet, View } from "react-native";

import { useScrollProps } from "@/components/ui/ScrollBody";
import Skeleton from "@/components/ui/Skeleton";
import TextButton from "@/components/ui/TextButton";
import { SPACING } from "@/constants/theme";

import LastUpdated from "./LastUpdated";
import QueryBanners from "./QueryBanners";
import QueryFallback from "./QueryFallback";
import { useRefreshControl } from "./useRefreshControl";

const CardGap = () => <View style={styles.cardGap} />;

/**
 * A virtualised list with every state of its query: loading, failed, outdated and empty, with
 * pull to refresh, and paging for an infinite query. `header` stays mounted in every state.
 */
const QueryList = ({
  query,
  items = query.data,
  renderItem,
  header,
  footer,
  emptyState,
  skeletonShape = "cards",
  showsLastUpdated = true,
  ...listProps
}) => {
  const hasData = query.data !== undefined;

  const handleEndReached = () => {
    if (query.hasNextPage && !query.isFetching && !query.error) query.fetchNextPage();
  };

  return (
    <FlatList
      {...useScrollProps()}
      data={hasData ? items : []}
      renderItem={({ item }) => renderItem(item)}
      initialNumToRender={12}
      // Detaching off-screen views, Android's default, breaks text selection and blurs an input.
      removeClippedSubviews={false}
      keyboardDismissMode="on-drag"
      refreshControl={useRefreshControl(query)}
      onEndReached={handleEndReached}
      ItemSeparatorComponent={CardGap}
      ListHeaderComponent={
        <View>
          {hasData && <QueryBanners query={query} style={styles.header} />}
          {header ? <View style={styles.header}>{header}</View> : null}
        </View>
      }
      ListEmptyComponent={
        hasData ? emptyState : <QueryFallback query={query} skeletonShape={skeletonShape} />
      }
      ListFooterComponent={
        hasData ? (
          <View style={styles.footer}>
            {query.isFetchingNextPage && <Skeleton shape={skeletonShape} count={1} />}
            {query.hasNextPage && !query.isFetchingNextPage && (
              <TextButton label="Load more" onPress={() => query.fetchNextPage()} />
            )}
            {footer}
            {showsLastUpdated && <LastUpdated query={query} />}
          </View>
        ) : null
      }
      {...listProps}
    />
  );
};

export default QueryList;

const styles = StyleSheet.create({
  cardGap: { height: SPACING.md },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  footer: { gap: SPACING.md, marginTop: SPACING.md },
});
