// Converts the server's rows to entities: decimal strings to integers, ISO times to timestamps.
import {decodeHundredths, decodeWeight} from '../../domain/decimal';
import type {PullResponse, ServerRow, SyncTable} from '../../types/api';
import type {EntitiesByTable} from '../../types/entities';
import {mapOptional} from '../../utils/objects';

// Each field is named, so that a field added by a newer server is ignored.
const DECODERS: {
  [Table in SyncTable]: (row: ServerRow<Table>) => EntitiesByTable[Table];
} = {
  facilities: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    name: row.name,
    place: row.place,
    rateMinor: decodeHundredths(row.ratePerKg),
    currency: row.currency,
    timeZone: row.timeZone,
    channels: row.channels,
    templates: row.templates,
    staffCanTakePayments: row.staffCanTakePayments,
    upiId: row.upiId,
    createdAt: Date.parse(row.createdAt),
    updatedAt: Date.parse(row.updatedAt),
  }),
  members: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    name: row.name,
    role: row.role,
    active: row.active,
  }),
  customers: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    name: row.name,
    phone: row.phone,
    preferredChannel: row.preferredChannel,
    language: row.language,
    notes: row.notes,
    rateMinor: mapOptional(row.ratePerKg, decodeHundredths),
    anonymised: row.anonymised,
    deleted: row.deleted,
    createdAt: Date.parse(row.createdAt),
    updatedAt: Date.parse(row.updatedAt),
  }),
  lots: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    code: row.code,
    alternateCode: row.alternateCode,
    customerId: row.customerId,
    stage: row.stage,
    rawGrams: decodeWeight(row.rawKg),
    dryGrams: mapOptional(row.dryKg, decodeWeight),
    ratioHundredths: mapOptional(row.ratio, decodeHundredths),
    chargeMinor: decodeHundredths(row.charge),
    bagCount: row.bagCount,
    gradeNote: row.gradeNote,
    deleted: row.deleted,
    createdBy: row.createdBy,
    createdAt: Date.parse(row.createdAt),
    updatedAt: Date.parse(row.updatedAt),
  }),
  stageEvents: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    lotId: row.lotId,
    kind: row.kind,
    stage: row.stage,
    weightGrams: mapOptional(row.weightKg, decodeWeight),
    rateMinor: mapOptional(row.ratePerKg, decodeHundredths),
    chamber: row.chamber,
    waivesCharge: row.waivesCharge,
    undoneEventIds: row.undoneEventIds,
    reason: row.reason,
    at: Date.parse(row.at),
    byMemberId: row.byMemberId,
  }),
  ledgerEntries: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    customerId: row.customerId,
    kind: row.kind,
    amountMinor: decodeHundredths(row.amount),
    method: row.method,
    reason: row.reason,
    note: row.note,
    reversedEntryId: row.reversedEntryId,
    reversalCause: row.reversalCause,
    isOpeningBalance: row.isOpeningBalance,
    lotId: row.lotId,
    lotCode: row.lotCode,
    rawGrams: mapOptional(row.rawKg, decodeWeight),
    rateMinor: mapOptional(row.ratePerKg, decodeHundredths),
    at: Date.parse(row.at),
    byMemberId: row.byMemberId,
  }),
  heldPayments: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    customerId: row.customerId,
    amountMinor: decodeHundredths(row.amount),
    method: row.method,
    note: row.note,
    status: row.status,
    at: Date.parse(row.at),
    byMemberId: row.byMemberId,
  }),
  photos: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    lotId: row.lotId,
    remoteId: row.remoteId,
    deleted: row.deleted,
    takenAt: Date.parse(row.takenAt),
  }),
  notificationLogs: row => ({
    id: row.id,
    changeSequence: row.changeSequence,
    lotId: row.lotId,
    customerId: row.customerId,
    stageEventId: row.stageEventId,
    stage: row.stage,
    messageSequence: row.messageSequence,
    deliveryIndex: row.deliveryIndex,
    channel: row.channel,
    status: row.status,
    error: row.error,
    attemptCount: row.attemptCount,
    text: row.text,
    at: Date.parse(row.at),
  }),
};

export const SYNC_TABLES = Object.keys(DECODERS) as SyncTable[];

export function decodeChanges<Table extends SyncTable>(
  changes: PullResponse['changes'],
  table: Table,
): EntitiesByTable[Table][] {
  const rows: ServerRow<Table>[] = changes[table];
  return rows.map(DECODERS[table]);
}
