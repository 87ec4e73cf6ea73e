// Synced tables and their columns are named after the API's tables and the entities' fields.
export const INITIAL_SCHEMA = [
  `CREATE TABLE facilities (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    name TEXT NOT NULL, place TEXT NOT NULL, rateMinor INTEGER NOT NULL,
    currency TEXT NOT NULL, timeZone TEXT NOT NULL,
    channels TEXT NOT NULL, templates TEXT NOT NULL,
    staffCanTakePayments INTEGER NOT NULL, upiId TEXT,
    createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  )`,

  `CREATE TABLE members (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    name TEXT NOT NULL, role TEXT NOT NULL, active INTEGER NOT NULL
  )`,

  `CREATE TABLE customers (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    name TEXT NOT NULL, phone TEXT, preferredChannel TEXT NOT NULL,
    language TEXT NOT NULL, notes TEXT, rateMinor INTEGER,
    anonymised INTEGER NOT NULL, deleted INTEGER NOT NULL,
    createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  )`,
  'CREATE INDEX customersByName ON customers (name COLLATE NOCASE, id)',

  `CREATE TABLE lots (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    code TEXT NOT NULL, alternateCode TEXT, customerId TEXT NOT NULL,
    stage TEXT NOT NULL, rawGrams INTEGER NOT NULL, dryGrams INTEGER,
    ratioHundredths INTEGER, chargeMinor INTEGER NOT NULL,
    bagCount INTEGER, gradeNote TEXT, deleted INTEGER NOT NULL,
    createdBy TEXT NOT NULL, createdAt INTEGER NOT NULL, updatedAt INTEGER NOT NULL
  )`,
  // Covers the searched columns, so that a search reads only the matching rows.
  'CREATE INDEX lotsByUpdate ON lots (updatedAt, code, alternateCode, customerId, deleted)',
  'CREATE INDEX lotsByCreation ON lots (createdAt)',
  'CREATE INDEX lotsByStage ON lots (stage, deleted, updatedAt)',
  'CREATE INDEX lotsByCustomer ON lots (customerId, createdAt)',

  `CREATE TABLE stageEvents (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    lotId TEXT NOT NULL, kind TEXT NOT NULL, stage TEXT NOT NULL,
    weightGrams INTEGER, rateMinor INTEGER, chamber TEXT,
    waivesCharge INTEGER NOT NULL, undoneEventIds TEXT NOT NULL, reason TEXT,
    at INTEGER NOT NULL, byMemberId TEXT NOT NULL
  )`,
  'CREATE INDEX stageEventsByLot ON stageEvents (lotId)',
  `CREATE INDEX stageEventsByTime ON stageEvents (stage, at)
    WHERE stage = 'dried' OR stage = 'picked_up'`,
  "CREATE INDEX rollbacksByLot ON stageEvents (lotId, kind) WHERE kind = 'rollback'",

  `CREATE TABLE ledgerEntries (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    customerId TEXT NOT NULL, kind TEXT NOT NULL, amountMinor INTEGER NOT NULL,
    method TEXT, reason TEXT, note TEXT,
    reversedEntryId TEXT, reversalCause TEXT, isOpeningBalance INTEGER NOT NULL,
    lotId TEXT, lotCode TEXT, rawGrams INTEGER, rateMinor INTEGER,
    at INTEGER NOT NULL, byMemberId TEXT NOT NULL
  )`,
  'CREATE INDEX ledgerEntriesByCustomer ON ledgerEntries (customerId, at, amountMinor)',
  'CREATE INDEX ledgerEntriesByLot ON ledgerEntries (lotId) WHERE lotId IS NOT NULL',
  'CREATE INDEX ledgerEntriesByTime ON ledgerEntries (at)',
  `CREATE INDEX ledgerEntriesByReversedEntry ON ledgerEntries (reversedEntryId)
    WHERE reversedEntryId IS NOT NULL`,

  `CREATE TABLE heldPayments (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    customerId TEXT NOT NULL, amountMinor INTEGER NOT NULL, method TEXT, note TEXT,
    status TEXT NOT NULL, at INTEGER NOT NULL, byMemberId TEXT NOT NULL
  )`,

  `CREATE TABLE photos (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    lotId TEXT NOT NULL, remoteId TEXT, deleted INTEGER NOT NULL, takenAt INTEGER NOT NULL
  )`,
  'CREATE INDEX photosByLot ON photos (lotId)',

  `CREATE TABLE notificationLogs (
    id TEXT PRIMARY KEY, changeSequence INTEGER,
    lotId TEXT NOT NULL, customerId TEXT NOT NULL, stageEventId TEXT NOT NULL,
    stage TEXT NOT NULL, messageSequence INTEGER NOT NULL, deliveryIndex INTEGER NOT NULL,
    channel TEXT NOT NULL, status TEXT NOT NULL, error TEXT,
    attemptCount INTEGER NOT NULL, text TEXT, at INTEGER NOT NULL
  )`,
  'CREATE INDEX notificationLogsByLot ON notificationLogs (lotId, messageSequence, deliveryIndex)',
];
