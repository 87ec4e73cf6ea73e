export const SYNC_TABLES_SCHEMA = [
  `CREATE TABLE outboxItems (
    sequence INTEGER PRIMARY KEY AUTOINCREMENT, id TEXT NOT NULL UNIQUE,
    tableName TEXT NOT NULL, rowId TEXT NOT NULL, op TEXT NOT NULL, payload TEXT NOT NULL,
    aggregateId TEXT NOT NULL, lotId TEXT, customerId TEXT,
    status TEXT NOT NULL DEFAULT 'pending', attempts INTEGER NOT NULL DEFAULT 0, lastError TEXT,
    isReplay INTEGER NOT NULL DEFAULT 0, createdAt INTEGER NOT NULL, retainedAt INTEGER
  )`,
  'CREATE INDEX outboxItemsByStatus ON outboxItems (status)',
  'CREATE INDEX outboxItemsByAggregate ON outboxItems (aggregateId)',
  'CREATE INDEX outboxItemsByRetention ON outboxItems (retainedAt)',

  // The server's version of each row that an unconfirmed item changed; null if it has none.
  `CREATE TABLE serverRows (
    aggregateId TEXT NOT NULL, tableName TEXT NOT NULL, rowId TEXT NOT NULL, entity TEXT,
    PRIMARY KEY (aggregateId, tableName, rowId)
  )`,

  `CREATE TABLE syncMetadata (
    cursor TEXT, lastSyncedAt INTEGER,
    lastLotNumber INTEGER NOT NULL, availableChannels TEXT NOT NULL
  )`,
  "INSERT INTO syncMetadata (lastLotNumber, availableChannels) VALUES (0, '[]')",
];
