import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import type {PagedQuery} from '../../hooks/usePagedQuery';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {ScreenScrollView, useScreenListProps} from '../layout/Screen';
import {ErrorState} from '../states/ProblemStates';
import {SkeletonState} from '../states/SkeletonState';

// The library's default of 2 turns a slightly moving tap into a swipe.
const SWIPE_START_DISTANCE = 10;

interface SwipeListProps<Item> {
  query: PagedQuery<Item>;
  /** The list scrolls to the top when this changes. */
  filterKey: string;
  actionsWidth: number;
  hasCardGap?: boolean;
  header?: ReactElement | null;
  emptyState: ReactElement | null;
  renderRow(item: Item, index: number): ReactElement;
  renderActions(item: Item, closeRows: () => void): ReactElement;
}

/** A screen's paged list, with swipe actions, pull to refresh, and loading and error states. */
export function SwipeList<Item extends {id: string}>({
  query,
  filterKey,
  actionsWidth,
  hasCardGap,
  header,
  emptyState,
  renderRow,
  renderActions,
}: SwipeListProps<Item>) {
  const listProps = useScreenListProps({hasCardGap});
  const refreshProps = usePullToRefresh();
  const swipeListRef = useRef<SwipeListView<Item>>(null);
  const flatListRef = useRef<FlatList<Item>>(null);

  useEffect(() => {
    flatListRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [filterKey]);

  const closeRows = useCallback(
    () => swipeListRef.current?.closeAllOpenRows(),
    [],
  );

  if (query.error) {
    return (
      <ScreenScrollView>
        <ErrorState error={query.error} onRetry={query.refetch} />
      </ScreenScrollView>
    );
  }
  if (!query.items) {
    return <SkeletonState />;
  }
  return (
    <SwipeListView
      {...listProps}
      {...refreshProps}
      ref={swipeListRef}
      // The library's types misname the `FlatList` that it passes.
      listViewRef={(list: unknown) => {
        flatListRef.current = list instanceof FlatList ? list : null;
      }}
      data={query.items}
      keyExtractor={item => item.id}
      renderItem={({item, index}) => renderRow(item, index)}
      renderHiddenItem={({item}) => renderActions(item, closeRows)}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      onEndReached={query.loadNextPage}
      windowSize={7}
      keyboardDismissMode="on-drag"
      disableRightSwipe
      disableHiddenLayoutCalculation
      directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
      rightOpenValue={-actionsWidth}
      useNativeDriver
    />
  );
}
