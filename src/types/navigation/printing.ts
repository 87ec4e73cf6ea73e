export type PrintingParamList = {
  Printers: undefined;
};
