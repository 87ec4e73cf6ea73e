export type CustomerParamList = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
};
