export type PortalParamList = {
  MyLots: undefined;
  MyStatement: undefined;
};
