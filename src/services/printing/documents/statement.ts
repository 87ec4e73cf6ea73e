import {formatDateRange, formatLocalDate} from '../../../domain/dateFormatting';
import {getLocalDate} from '../../../domain/dates';
import {formatPlainAmount} from '../../../domain/numberFormatting';
import type {Customer, MinorUnits} from '../../../types/entities';
import type {LedgerLine, Statement} from '../../database/queries/ledger';
import {getEntryDetail, getEntryTitle} from '../../entryDescription';
import {
  collectBlocks,
  createCenteredText,
  createDetail,
  createRow,
  DIVIDER,
  type Block,
  type PrintDocument,
} from './blocks';
import {
  buildAmountDueSection,
  buildCustomerSection,
  buildFooter,
  buildHeader,
  type DocumentContext,
} from './sections';

export interface StatementData {
  customer: Customer;
  statement: Statement;
  /** Differs from the closing balance if there are entries after the statement's range. */
  currentBalanceMinor: MinorUnits;
}

function buildLineBlocks(
  {facility, language, t}: DocumentContext,
  line: LedgerLine,
): Block[] {
  const {currency, timeZone} = facility;
  const sign = line.amountMinor > 0 ? '+' : '';
  const amount = sign + formatPlainAmount(line.amountMinor, currency);
  const balance = formatPlainAmount(line.balanceMinor, currency);
  const date = formatLocalDate(getLocalDate(line.at, timeZone), language);
  const detail = getEntryDetail(line, currency, language);
  return collectBlocks(
    createRow(getEntryTitle(line, language), amount, 'bold'),
    detail !== null && createDetail(detail, ''),
    line.note !== null && createDetail(line.note, ''),
    createDetail(date, t('statement.runningBalance', {balance})),
  );
}

export function buildStatement(
  context: DocumentContext,
  {customer, statement, currentBalanceMinor}: StatementData,
): PrintDocument {
  const {facility, language, t} = context;
  const {range, lines, openingBalanceMinor, closingBalanceMinor} = statement;
  return collectBlocks(
    ...buildHeader(context, t('statement.title')),
    createCenteredText(formatDateRange(range, language)),
    ...buildCustomerSection(context, customer),
    createRow(
      t('statement.openingBalance'),
      formatPlainAmount(openingBalanceMinor, facility.currency),
      'bold',
    ),
    DIVIDER,
    ...lines.flatMap(line => buildLineBlocks(context, line)),
    lines.length === 0 && createCenteredText(t('statement.noEntries')),
    DIVIDER,
    createRow(
      t('statement.closingBalance'),
      formatPlainAmount(closingBalanceMinor, facility.currency),
      'bold',
    ),
    ...buildAmountDueSection(context, currentBalanceMinor),
    ...buildFooter(context),
  );
}
