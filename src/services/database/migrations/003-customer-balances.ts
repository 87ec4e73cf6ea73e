function buildBalanceChangeSql(row: 'NEW' | 'OLD', sign: '+' | '-'): string {
  return `INSERT OR REPLACE INTO customerBalances VALUES (${row}.customerId,
    COALESCE((SELECT balanceMinor FROM customerBalances WHERE customerId = ${row}.customerId), 0)
      ${sign} ${row}.amountMinor);`;
}

const ADD_NEW_ENTRY = buildBalanceChangeSql('NEW', '+');
const SUBTRACT_OLD_ENTRY = buildBalanceChangeSql('OLD', '-');

// The sum of each customer's ledger entries. Only these triggers write it.
export const CUSTOMER_BALANCES_SCHEMA = [
  `CREATE TABLE customerBalances (
    customerId TEXT PRIMARY KEY, balanceMinor INTEGER NOT NULL
  ) WITHOUT ROWID`,
  `INSERT INTO customerBalances
    SELECT customerId, SUM(amountMinor) FROM ledgerEntries GROUP BY customerId`,

  `CREATE TRIGGER addInsertedEntry AFTER INSERT ON ledgerEntries
    BEGIN ${ADD_NEW_ENTRY} END`,
  `CREATE TRIGGER subtractDeletedEntry AFTER DELETE ON ledgerEntries
    BEGIN ${SUBTRACT_OLD_ENTRY} END`,
  `CREATE TRIGGER applyUpdatedEntry AFTER UPDATE OF customerId, amountMinor ON ledgerEntries
    BEGIN ${SUBTRACT_OLD_ENTRY} ${ADD_NEW_ENTRY} END`,
  // INSERT OR REPLACE removes the old row without running delete triggers.
  `CREATE TRIGGER deleteReplacedEntry BEFORE INSERT ON ledgerEntries
    BEGIN DELETE FROM ledgerEntries WHERE id = NEW.id; END`,
];
