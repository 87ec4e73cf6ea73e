export type CustomerParamList = {
  Customers: undefined;
  CustomerDetail: {customerId: string};
  Payment: {customerId: string};
  Adjustment: {customerId: string};
};
