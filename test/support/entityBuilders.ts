// The defaults describe one facility, whose member Biju took in 250 kg from Ravi T. at 4.00 a kg.
import {randomUUID} from 'node:crypto';
import {LEDGER_ENTRY_DEFAULTS} from '../../src/services/outbox/projection/applyItem';
import type {SyncTable} from '../../src/types/api';
import type {
  Customer,
  EntitiesByTable,
  Facility,
  HeldPayment,
  LedgerEntry,
  Lot,
  Member,
  NotificationLog,
  StageEvent,
  SyncedEntity,
} from '../../src/types/entities';

export type SyncedRows = {[Table in SyncTable]?: EntitiesByTable[Table][]};

export const TIME_ZONE = 'Asia/Kolkata';
export const FACILITY_ID = '00000000-0000-4000-8000-000000000001';
export const MEMBER_ID = '00000000-0000-4000-8000-000000000002';
export const CUSTOMER_ID = '00000000-0000-4000-8000-000000000003';
export const LOT_ID = '00000000-0000-4000-8000-000000000004';

/** Parses `YYYY-MM-DD HH:mm` in `TIME_ZONE`. */
export function parseLocalTime(localTime: string): number {
  return Date.parse(`${localTime.replace(' ', 'T')}+05:30`);
}

export const DEFAULT_TIME = parseLocalTime('2027-01-07 17:10');

let changeSequence = 0;

function createIdentity(): SyncedEntity {
  changeSequence += 1;
  return {id: randomUUID(), changeSequence};
}

export function buildFacility(overrides: Partial<Facility> = {}): Facility {
  return {
    ...createIdentity(),
    id: FACILITY_ID,
    name: 'Green Valley Dryers',
    place: 'Vandanmedu',
    rateMinor: 400,
    currency: 'INR',
    timeZone: TIME_ZONE,
    channels: {push: false, whatsapp: false, sms: true},
    templates: {},
    staffCanTakePayments: false,
    upiId: null,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    ...createIdentity(),
    name: 'Biju',
    role: 'staff',
    active: true,
    ...overrides,
  };
}

export function buildCustomer(overrides: Partial<Customer> = {}): Customer {
  return {
    ...createIdentity(),
    name: 'Ravi T.',
    phone: '+919000000163',
    preferredChannel: 'sms',
    language: 'en',
    notes: null,
    rateMinor: null,
    anonymised: false,
    deleted: false,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildLot(overrides: Partial<Lot> = {}): Lot {
  const identity = createIdentity();
  return {
    ...identity,
    code: `L-${String(identity.changeSequence).padStart(4, '0')}`,
    alternateCode: null,
    customerId: CUSTOMER_ID,
    stage: 'received',
    rawGrams: 250_000,
    dryGrams: null,
    ratioHundredths: null,
    chargeMinor: 0,
    bagCount: null,
    gradeNote: null,
    deleted: false,
    createdBy: MEMBER_ID,
    createdAt: DEFAULT_TIME,
    updatedAt: DEFAULT_TIME,
    ...overrides,
  };
}

export function buildStageEvent(
  overrides: Partial<StageEvent> = {},
): StageEvent {
  return {
    ...createIdentity(),
    lotId: LOT_ID,
    kind: 'transition',
    stage: 'received',
    weightGrams: null,
    rateMinor: null,
    chamber: null,
    waivesCharge: false,
    undoneEventIds: [],
    reason: null,
    at: DEFAULT_TIME,
    byMemberId: MEMBER_ID,
    ...overrides,
  };
}

/** Builds a charge of 1,000.00 by default. */
export function buildLedgerEntry(
  overrides: Partial<LedgerEntry> = {},
): LedgerEntry {
  return {
    ...LEDGER_ENTRY_DEFAULTS,
    ...createIdentity(),
    customerId: CUSTOMER_ID,
    kind: 'charge',
    amountMinor: 100_000,
    at: DEFAULT_TIME,
    byMemberId: MEMBER_ID,
    ...overrides,
  };
}

export function buildPayment(
  overrides: Partial<LedgerEntry> = {},
): LedgerEntry {
  return buildLedgerEntry({
    kind: 'payment',
    amountMinor: -60_000,
    method: 'cash',
    ...overrides,
  });
}

export function buildReversal(
  entry: LedgerEntry,
  overrides: Partial<LedgerEntry> = {},
): LedgerEntry {
  return {
    ...entry,
    ...createIdentity(),
    amountMinor: -entry.amountMinor,
    reversedEntryId: entry.id,
    ...overrides,
  };
}

export function buildHeldPayment(
  overrides: Partial<HeldPayment> = {},
): HeldPayment {
  return {
    ...createIdentity(),
    customerId: CUSTOMER_ID,
    amountMinor: -60_000,
    method: 'cash',
    note: null,
    status: 'pending',
    at: DEFAULT_TIME,
    byMemberId: MEMBER_ID,
    ...overrides,
  };
}

export function buildNotificationLog(
  overrides: Partial<NotificationLog> = {},
): NotificationLog {
  return {
    ...createIdentity(),
    lotId: LOT_ID,
    customerId: CUSTOMER_ID,
    stageEventId: randomUUID(),
    stage: 'received',
    messageSequence: 1,
    deliveryIndex: 0,
    channel: 'sms',
    status: 'sent',
    error: null,
    attemptCount: 1,
    text: null,
    at: DEFAULT_TIME,
    ...overrides,
  };
}
