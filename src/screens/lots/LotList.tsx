import {useNavigation} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {SwipeList} from '../../components';
import {usePagedQuery} from '../../hooks/usePagedQuery';
import {listLots} from '../../services/database/queries/lots';
import type {Stage} from '../../types/entities';
import {LotRow} from './LotRow';
import {LOT_SWIPE_ACTIONS_WIDTH, LotSwipeActions} from './LotSwipeActions';
import {useLotSheets} from './sheets/useLotSheets';

interface LotListProps {
  stage: Stage | null;
  searchText: string;
  emptyState: ReactElement | null;
}

export function LotList({stage, searchText, emptyState}: LotListProps) {
  const navigation = useNavigation();
  const {openLotSheet, lotSheet} = useLotSheets();
  const query = usePagedQuery(
    ['lots', stage, searchText],
    (reader, pageRequest) => listLots(reader, {stage, searchText}, pageRequest),
  );

  const openLot = useCallback(
    (lotId: string) => navigation.navigate('LotDetail', {lotId}),
    [navigation],
  );
  const advanceLot = useCallback(
    (lotId: string) => openLotSheet('advance', lotId),
    [openLotSheet],
  );

  return (
    <>
      <SwipeList
        query={query}
        filterKey={`${stage}:${searchText}`}
        actionsWidth={LOT_SWIPE_ACTIONS_WIDTH}
        emptyState={emptyState}
        renderRow={lot => <LotRow lot={lot} onPress={openLot} />}
        renderActions={(lot, closeRows) => (
          <LotSwipeActions
            lot={lot}
            onAdvance={advanceLot}
            onClose={closeRows}
          />
        )}
      />
      {lotSheet}
    </>
  );
}
