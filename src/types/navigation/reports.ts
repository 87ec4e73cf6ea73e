export type ReportParamList = {
  Reports: undefined;
};
