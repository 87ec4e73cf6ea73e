import {useLocalQuery} from '../../hooks/useLocalQuery';
import {listBatchLots} from '../../services/database/queries/batchLots';
import type {Stage} from '../../types/entities';

export function useBatchLots(stage: Stage) {
  return useLocalQuery(['batchLots', stage], reader =>
    listBatchLots(reader, stage),
  );
}
