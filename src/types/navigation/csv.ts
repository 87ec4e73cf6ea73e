export type CsvParamList = {
  CustomerImport: undefined;
};
