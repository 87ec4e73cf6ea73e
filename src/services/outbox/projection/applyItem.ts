// The direct effect of one outbox item on its own row.
import {decodeHundredths, decodeWeight} from '../../../domain/decimal';
import type {
  Customer,
  Facility,
  LedgerEntry,
  Lot,
  StageEvent,
  Timestamp,
} from '../../../types/entities';
import type {OutboxItem} from '../../../types/outbox';
import {mapOptional, mergeDefinedFields} from '../../../utils/objects';

function getEditTime(
  item: OutboxItem<'facilities' | 'customers' | 'lots'>,
): Timestamp {
  return mapOptional(item.payload.updatedAt, Date.parse) ?? item.createdAt;
}

export function applyFacilityItem(
  facility: Facility | undefined,
  item: OutboxItem<'facilities'>,
): Facility | undefined {
  const {payload} = item;
  return (
    facility &&
    mergeDefinedFields(facility, {
      name: payload.name ?? undefined,
      place: payload.place ?? undefined,
      rateMinor: mapOptional(payload.ratePerKg, decodeHundredths) ?? undefined,
      currency: payload.currency ?? undefined,
      timeZone: payload.timeZone ?? undefined,
      channels: payload.channels ?? undefined,
      templates: payload.templates ?? undefined,
      staffCanTakePayments: payload.staffCanTakePayments ?? undefined,
      upiId: payload.upiId,
      updatedAt: getEditTime(item),
    })
  );
}

function createCustomerFromItem(
  item: OutboxItem<'customers'>,
): Customer | undefined {
  const {name} = item.payload;
  if (!name) {
    return undefined;
  }
  return {
    id: item.rowId,
    changeSequence: null,
    name,
    phone: null,
    preferredChannel: 'none',
    language: 'en',
    notes: null,
    rateMinor: null,
    anonymised: false,
    deleted: false,
    createdAt: getEditTime(item),
    updatedAt: getEditTime(item),
  };
}

export function applyCustomerItem(
  existingCustomer: Customer | undefined,
  item: OutboxItem<'customers'>,
): Customer | undefined {
  const {payload} = item;
  if (existingCustomer && (existingCustomer.anonymised || payload.createOnly)) {
    return existingCustomer;
  }
  const customer = existingCustomer ?? createCustomerFromItem(item);
  if (!customer) {
    return undefined;
  }
  if (payload.anonymised) {
    return {
      ...customer,
      name: '',
      phone: null,
      notes: null,
      preferredChannel: 'none',
      anonymised: true,
    };
  }
  return mergeDefinedFields(customer, {
    name: payload.name ?? undefined,
    phone: payload.phone,
    preferredChannel: payload.preferredChannel ?? undefined,
    language: payload.language ?? undefined,
    notes: payload.notes,
    rateMinor: mapOptional(payload.ratePerKg, decodeHundredths),
    deleted: item.op === 'delete',
    updatedAt: getEditTime(item),
  });
}

function createLotFromItem(
  item: OutboxItem<'lots'>,
  memberId: string,
): Lot | undefined {
  const {code, alternateCode = null, customerId, rawKg} = item.payload;
  if (!code || !customerId || !rawKg) {
    return undefined;
  }
  return {
    id: item.rowId,
    changeSequence: null,
    code,
    alternateCode,
    customerId,
    stage: 'received',
    rawGrams: decodeWeight(rawKg),
    dryGrams: null,
    ratioHundredths: null,
    chargeMinor: 0,
    bagCount: null,
    gradeNote: null,
    deleted: false,
    createdBy: memberId,
    createdAt: getEditTime(item),
    updatedAt: getEditTime(item),
  };
}

export function applyLotItem(
  existingLot: Lot | undefined,
  item: OutboxItem<'lots'>,
  memberId: string,
): Lot | undefined {
  const {payload} = item;
  const lot = existingLot ?? createLotFromItem(item, memberId);
  return (
    lot &&
    mergeDefinedFields(lot, {
      alternateCode: payload.alternateCode,
      customerId: payload.customerId ?? undefined,
      rawGrams: mapOptional(payload.rawKg, decodeWeight) ?? undefined,
      bagCount: payload.bagCount,
      gradeNote: payload.gradeNote,
      deleted: item.op === 'delete',
      updatedAt: getEditTime(item),
    })
  );
}

export function createEventFromItem(
  {rowId, payload}: OutboxItem<'stageEvents'>,
  memberId: string,
): StageEvent {
  return {
    id: rowId,
    changeSequence: null,
    lotId: payload.lotId,
    kind: payload.kind,
    stage: payload.stage,
    weightGrams: mapOptional(payload.weightKg, decodeWeight) ?? null,
    rateMinor: mapOptional(payload.ratePerKg, decodeHundredths) ?? null,
    chamber: payload.chamber ?? null,
    waivesCharge: payload.waivesCharge ?? false,
    undoneEventIds: payload.undoneEventIds ?? [],
    reason: payload.reason ?? null,
    at: Date.parse(payload.at),
    byMemberId: memberId,
  };
}

/** The fields of a ledger entry that only some kinds use. */
export const LEDGER_ENTRY_DEFAULTS = {
  changeSequence: null,
  method: null,
  reason: null,
  note: null,
  reversedEntryId: null,
  reversalCause: null,
  isOpeningBalance: false,
  lotId: null,
  lotCode: null,
  rawGrams: null,
  rateMinor: null,
} satisfies Partial<LedgerEntry>;

export function createEntryFromItem(
  {rowId, payload}: OutboxItem<'ledgerEntries'>,
  memberId: string,
): LedgerEntry {
  return {
    ...LEDGER_ENTRY_DEFAULTS,
    id: rowId,
    customerId: payload.customerId,
    kind: payload.kind,
    amountMinor: decodeHundredths(payload.amount),
    method: payload.method ?? null,
    reason: payload.reason ?? null,
    note: payload.note ?? null,
    reversedEntryId: payload.reversedEntryId ?? null,
    isOpeningBalance: payload.isOpeningBalance ?? false,
    at: Date.parse(payload.at),
    byMemberId: memberId,
  };
}
