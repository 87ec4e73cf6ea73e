import type {ApiSchemas} from './api';

/** An integer weight: 52.5 kg is 52500. */
export type Grams = number;
/** An integer amount in hundredths of the currency: 374.33 is 37433. */
export type MinorUnits = number;
/** Milliseconds since the Unix epoch. */
export type Timestamp = number;
/** A calendar day in the facility's time zone, as `YYYY-MM-DD`. */
export type LocalDate = string;

/** Both ends are included. */
export interface DateRange {
  startDate: LocalDate;
  endDate: LocalDate;
}

export type Role = ApiSchemas['Role'];
export type Stage = ApiSchemas['Stage'];
export type NotifyingStage = Exclude<Stage, 'drying' | 'cancelled'>;
export type Channel = ApiSchemas['Channel'];
export type PreferredChannel = ApiSchemas['PreferredChannel'];
export type PaymentMethod = ApiSchemas['PaymentMethod'];
export type ReversalCause = ApiSchemas['ReversalCause'];
export type Language = ApiSchemas['Language'];

export interface SyncedEntity {
  id: string;
  /** Null until the server has sent the row. */
  changeSequence: number | null;
}

export interface Facility extends SyncedEntity {
  name: string;
  place: string;
  rateMinor: MinorUnits;
  currency: string;
  timeZone: string;
  channels: Record<Channel, boolean>;
  /** The owner's own texts. A stage without one uses the default template. */
  templates: Partial<Record<Stage, string>>;
  staffCanTakePayments: boolean;
  upiId: string | null;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Member extends SyncedEntity {
  name: string;
  role: Role;
  active: boolean;
}

export interface Customer extends SyncedEntity {
  /** Empty for an anonymised customer and for the placeholder of a purged one. */
  name: string;
  phone: string | null;
  preferredChannel: PreferredChannel;
  language: Language;
  notes: string | null;
  /** Null means the facility's rate. */
  rateMinor: MinorUnits | null;
  anonymised: boolean;
  deleted: boolean;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface Lot extends SyncedEntity {
  code: string;
  /** The device's suffixed code, when the server assigned another. */
  alternateCode: string | null;
  customerId: string;
  stage: Stage;
  rawGrams: Grams;
  dryGrams: Grams | null;
  /** Raw ÷ latest weight, in hundredths: 4.81 is 481. */
  ratioHundredths: number | null;
  chargeMinor: MinorUnits;
  bagCount: number | null;
  gradeNote: string | null;
  deleted: boolean;
  createdBy: string;
  createdAt: Timestamp;
  updatedAt: Timestamp;
}

export interface StageEvent extends SyncedEntity {
  lotId: string;
  kind: ApiSchemas['StageEventKind'];
  /** The stage entered (transition), weighed in (weight) or returned to (rollback). */
  stage: Stage;
  weightGrams: Grams | null;
  rateMinor: MinorUnits | null;
  chamber: string | null;
  waivesCharge: boolean;
  undoneEventIds: string[];
  reason: string | null;
  at: Timestamp;
  byMemberId: string;
}

interface MonetaryEntity extends SyncedEntity {
  customerId: string;
  /** Signed: positive raises the customer's debt, so a payment is negative. */
  amountMinor: MinorUnits;
  method: PaymentMethod | null;
  note: string | null;
  at: Timestamp;
  byMemberId: string;
}

/** A charge whose `changeSequence` is null is provisional: the server's entry replaces it. */
export interface LedgerEntry extends MonetaryEntity {
  /** A reversal has the kind of the entry that it negates. */
  kind: ApiSchemas['LedgerEntryKind'];
  reason: string | null;
  reversedEntryId: string | null;
  reversalCause: ReversalCause | null;
  isOpeningBalance: boolean;
  lotId: string | null;
  lotCode: string | null;
  rawGrams: Grams | null;
  rateMinor: MinorUnits | null;
}

/** A staff payment that stays outside the ledger until the owner accepts it. */
export interface HeldPayment extends MonetaryEntity {
  status: ApiSchemas['HeldPaymentStatus'];
}

export interface Photo extends SyncedEntity {
  lotId: string;
  /** Null until the photo is uploaded. */
  remoteId: string | null;
  deleted: boolean;
  takenAt: Timestamp;
}

/** The delivery of one stage change's message over one channel. */
export interface NotificationLog extends SyncedEntity {
  lotId: string;
  customerId: string;
  stageEventId: string;
  stage: Stage;
  /** Orders a lot's messages. All rows of one message share it. */
  messageSequence: number;
  /** Orders one message's rows: 0, then one more for each fallback or resend. */
  deliveryIndex: number;
  channel: Channel;
  status: ApiSchemas['NotificationStatus'];
  error: ApiSchemas['NotificationError'] | null;
  attemptCount: number;
  text: string | null;
  at: Timestamp;
}

export interface EntitiesByTable {
  facilities: Facility;
  members: Member;
  customers: Customer;
  lots: Lot;
  stageEvents: StageEvent;
  ledgerEntries: LedgerEntry;
  heldPayments: HeldPayment;
  photos: Photo;
  notificationLogs: NotificationLog;
}
