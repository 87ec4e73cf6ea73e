import {useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useRef, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {SwipeListView} from 'react-native-swipe-list-view';
import {ErrorState, SkeletonState, useScreenListProps} from '../../components';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {usePullToRefresh} from '../../hooks/usePullToRefresh';
import {listLots, type LotListItem} from '../../services/database/queries/lots';
import type {Stage} from '../../types/entities';
import {LotRow} from './LotRow';
import {LOT_SWIPE_ACTIONS_WIDTH, LotSwipeActions} from './LotSwipeActions';
import {useLotSheets} from './sheets/useLotSheets';

// The library's default of 2 turns a slightly moving tap into a swipe.
const SWIPE_START_DISTANCE = 10;

interface LotListProps {
  stage: Stage | null;
  searchText: string;
  emptyState: ReactElement | null;
}

export function LotList({stage, searchText, emptyState}: LotListProps) {
  const navigation = useNavigation();
  const listProps = useScreenListProps();
  const refreshProps = usePullToRefresh();
  const swipeListRef = useRef<SwipeListView<LotListItem>>(null);
  const flatListRef = useRef<FlatList<LotListItem>>(null);
  const {openLotSheet, lotSheet} = useLotSheets();
  const {items, error, refetch, loadNextPage} = usePagedQuery(
    ['lots', stage, searchText],
    (reader, pageRequest) => listLots(reader, {stage, searchText}, pageRequest),
  );

  useEffect(() => {
    flatListRef.current?.scrollToOffset({offset: 0, animated: false});
  }, [stage, searchText]);

  const openLot = useCallback(
    (lotId: string) => navigation.navigate('LotDetail', {lotId}),
    [navigation],
  );
  const advanceLot = useCallback(
    (lotId: string) => openLotSheet('advance', lotId),
    [openLotSheet],
  );
  const closeRows = useCallback(
    () => swipeListRef.current?.closeAllOpenRows(),
    [],
  );

  if (error) {
    return <ErrorState error={error} onRetry={refetch} />;
  }
  if (!items) {
    return <SkeletonState />;
  }
  return (
    <>
      <SwipeListView
        {...listProps}
        {...refreshProps}
        ref={swipeListRef}
        // The library's types misname the `FlatList` that it passes.
        listViewRef={(list: unknown) => {
          flatListRef.current = list instanceof FlatList ? list : null;
        }}
        data={items}
        keyExtractor={lot => lot.id}
        renderItem={({item}) => <LotRow lot={item} onPress={openLot} />}
        renderHiddenItem={({item}) => (
          <LotSwipeActions
            lot={item}
            onAdvance={advanceLot}
            onClose={closeRows}
          />
        )}
        ListEmptyComponent={emptyState}
        onEndReached={loadNextPage}
        initialNumToRender={7}
        windowSize={7}
        keyboardDismissMode="on-drag"
        disableRightSwipe
        disableHiddenLayoutCalculation
        directionalDistanceChangeThreshold={SWIPE_START_DISTANCE}
        rightOpenValue={-LOT_SWIPE_ACTIONS_WIDTH}
        useNativeDriver={false}
      />
      {lotSheet}
    </>
  );
}
