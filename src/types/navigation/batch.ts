export type BatchParamList = {};
