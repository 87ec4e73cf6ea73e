import type {Stage} from '../entities';
import type {CameraResultParams} from './photos';

export type LotParamList = {
  /** `stage` is the list's filter. */
  Lots: {stage: Stage | null} | undefined;
  NewLot: ({customerId?: string} & CameraResultParams) | undefined;
  LotDetail: {lotId: string} & CameraResultParams;
  EditLot: {lotId: string};
};
