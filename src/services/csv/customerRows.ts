import {v5 as createNameBasedUuid} from 'uuid';
import {customerNotesField, nameField} from '../../domain/fieldSchemas';
import type {InputError, ParseResult} from '../../domain/inputErrors';
import {parseAmount} from '../../domain/numberParsing';
import {parsePhone} from '../../domain/phone';
import {normalizeNumericText} from '../../domain/text';
import type {Customer, MinorUnits} from '../../types/entities';
import {groupBy} from '../../utils/collections';
import type {TableRow} from './customerTable';

// Changing it, or `getIdentityKey`, would give the customers of earlier imports new ids.
const CUSTOMER_ID_NAMESPACE = '6f1d3c0a-8b52-4e97-a1c4-52d90b7e3f68';
// Excel's accounting format shows zero as "₹ -".
const ZERO_BALANCE = /^(?:(?:₹ ?)?-*|nil)$/i;
const NO_PHONE = /^(?:-*|0|n\/?a|nil|none)$/i;
// A column formatted as a number gives "9000000163.00".
const ZERO_FRACTION = /^(\+?\d{7,})\.0{1,2}$/;
const PUNCTUATION_ONLY = /^[ -/:-@[-`{-~]*$/;
const SCIENTIFIC_NOTATION = /^\d(?:[.,]\d+)?e\+?\d+$/i;

export type RowErrorCode =
  | 'extraCells'
  | 'nameMissing'
  | 'nameTooLong'
  | 'nameCorrupted'
  | 'phoneInvalid'
  | 'phoneRounded'
  | 'balanceInvalid'
  | 'balanceTooPrecise'
  | 'balanceTooLarge'
  | 'notesTooLong'
  | 'duplicate';

const BALANCE_ERROR_CODES: Partial<Record<InputError, RowErrorCode>> = {
  amountTooPrecise: 'balanceTooPrecise',
  amountTooLarge: 'balanceTooLarge',
};

export interface ValidRow extends Pick<Customer, 'name' | 'phone' | 'notes'> {
  rowNumber: number;
  customerId: string;
  /** Positive when the customer owes. */
  balanceMinor: MinorUnits;
  errorCode?: undefined;
}

export interface InvalidRow {
  rowNumber: number;
  name: string;
  /** Absent when the name or the phone is invalid. */
  customerId?: string;
  errorCode: RowErrorCode;
  /** The refused cell or, for a duplicate, the other row's number. */
  errorValue?: string;
}

export type CustomerRow = ValidRow | InvalidRow;

function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ');
}

/** Equal for customers with the same phone whose names differ only in case and spacing. */
export function getIdentityKey({
  name,
  phone,
}: Pick<Customer, 'name' | 'phone'>): string {
  return `${phone ?? ''}:${collapseWhitespace(name).toLowerCase()}`;
}

function parsePhoneCell(cell: string): ParseResult<string | null> {
  const text = normalizeNumericText(cell);
  return NO_PHONE.test(text)
    ? {value: null}
    : parsePhone(text.replace(ZERO_FRACTION, '$1'));
}

function parseBalanceCell(cell: string): ParseResult<MinorUnits> {
  return ZERO_BALANCE.test(normalizeNumericText(cell))
    ? {value: 0}
    : parseAmount(cell);
}

export function parseCustomerRow(
  {rowNumber, cells, hasExtraCells}: TableRow,
  facilityId: string,
): CustomerRow {
  const row = {rowNumber, name: collapseWhitespace(cells.name)};
  if (hasExtraCells) {
    return {...row, errorCode: 'extraCells'};
  }

  // Excel's plain "CSV" format writes each Malayalam or Tamil letter as a question mark.
  if (row.name.includes('??')) {
    return {...row, errorCode: 'nameCorrupted'};
  }
  if (PUNCTUATION_ONLY.test(row.name)) {
    return {...row, errorCode: 'nameMissing'};
  }
  const name = nameField.safeParse(row.name).data;
  if (name === undefined) {
    return {...row, errorCode: 'nameTooLong'};
  }

  const phone = parsePhoneCell(cells.phone).value;
  if (phone === undefined) {
    const isRounded = SCIENTIFIC_NOTATION.test(cells.phone);
    const errorCode = isRounded ? 'phoneRounded' : 'phoneInvalid';
    return {...row, errorCode, errorValue: cells.phone};
  }

  const customerId = createNameBasedUuid(
    `${facilityId}:${getIdentityKey({name, phone})}`,
    CUSTOMER_ID_NAMESPACE,
  );
  const balance = parseBalanceCell(cells.balance);
  if (balance.error) {
    const errorCode = BALANCE_ERROR_CODES[balance.error] ?? 'balanceInvalid';
    return {...row, customerId, errorCode, errorValue: cells.balance};
  }

  const notes = customerNotesField.safeParse(cells.notes).data;
  if (notes === undefined) {
    return {...row, customerId, errorCode: 'notesTooLong'};
  }
  return {
    rowNumber,
    customerId,
    name,
    phone,
    notes,
    balanceMinor: balance.value,
  };
}

/** Fails every row that shares its id with another, because only the owner knows which is right. */
export function rejectDuplicateRows(rows: CustomerRow[]): CustomerRow[] {
  const rowsByCustomerId = groupBy(rows, row => row.customerId);
  return rows.map(row => {
    const otherRow = rowsByCustomerId
      .get(row.customerId)
      ?.find(candidate => candidate !== row);
    if (row.errorCode || !otherRow) {
      return row;
    }
    return {
      rowNumber: row.rowNumber,
      name: row.name,
      errorCode: 'duplicate',
      errorValue: String(otherRow.rowNumber),
    };
  });
}
