import type {CameraResultParams} from './photos';

export type LotParamList = {
  Lots: undefined;
  NewLot: ({customerId?: string} & CameraResultParams) | undefined;
  LotDetail: {lotId: string} & CameraResultParams;
  EditLot: {lotId: string};
};
