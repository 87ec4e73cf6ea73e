import {listLotPhotos} from '../services/photos/photoQueries';
import {useLocalQuery} from './useLocalQuery';

export function useLotPhotos(lotId: string) {
  return useLocalQuery(['lotPhotos', lotId], reader =>
    listLotPhotos(reader, lotId),
  );
}
