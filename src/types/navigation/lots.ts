export type LotParamList = {
  Lots: undefined;
  NewLot: {customerId?: string} | undefined;
  LotDetail: {lotId: string};
  EditLot: {lotId: string};
};
