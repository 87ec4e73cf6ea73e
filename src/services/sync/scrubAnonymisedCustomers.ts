import type {ServerRow} from '../../types/api';
import type {OutboxItem} from '../../types/outbox';
import type {SqlStatement} from '../../types/sqlite';
import type {SqlReader} from '../database/Database';
import {selectItems} from '../outbox/outboxTable';

/** Lets a replay after a server restore recreate the row for the customer's lots and entries. */
const PLACEHOLDER_CUSTOMER_PAYLOAD = {name: '–', createOnly: true};

function scrubPayload(item: OutboxItem): OutboxItem['payload'] {
  if (item.table === 'ledgerEntries') {
    return {...item.payload, note: null};
  }
  const hasPersonalData =
    item.table === 'customers' &&
    item.op === 'upsert' &&
    !item.payload.anonymised;
  return hasPersonalData ? PLACEHOLDER_CUSTOMER_PAYLOAD : item.payload;
}

/** Plans the removal of the anonymised `customers`' personal data from the outbox. */
export async function planScrubStatements(
  reader: SqlReader,
  customers: ServerRow<'customers'>[],
): Promise<SqlStatement[]> {
  const statements: SqlStatement[] = [];
  for (const customer of customers.filter(row => row.anonymised)) {
    const items = await selectItems(
      reader,
      "customerId = ? AND tableName IN ('customers', 'ledgerEntries')",
      [customer.id],
    );
    for (const item of items) {
      statements.push({
        sql: 'UPDATE outboxItems SET payload = ? WHERE id = ?',
        parameters: [JSON.stringify(scrubPayload(item)), item.id],
      });
    }
  }
  return statements;
}
