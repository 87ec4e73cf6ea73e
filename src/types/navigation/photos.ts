export type PhotoParamList = {};
