import {findLotDetail} from '../services/database/queries/lotDetail';
import {useLocalQuery} from './useLocalQuery';

export function useLotDetail(lotId: string) {
  return useLocalQuery(['lotDetail', lotId], reader =>
    findLotDetail(reader, lotId),
  );
}
