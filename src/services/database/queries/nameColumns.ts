// Subqueries, so that a row still appears when a first sync has not stored its parent yet.

/** Empty if the customer is anonymised or missing. */
export const CUSTOMER_NAME_COLUMN =
  "COALESCE((SELECT name FROM customers WHERE id = customerId), '') AS customerName";

/** Null if the member is missing. */
export const MEMBER_NAME_COLUMN =
  '(SELECT name FROM members WHERE id = byMemberId) AS memberName';
