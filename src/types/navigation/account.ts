export type AccountParamList = {
  Outbox: undefined;
  Account: undefined;
};
