import type {DateRange} from '../../../types/entities';
import type {DocumentRequest, PickupReference} from '../../../types/printers';
import type {SqlReader} from '../../database/Database';
import {findEntities, findEntity} from '../../database/entityTables';
import {getCustomerBalance} from '../../database/queries/balances';
import {getStatement} from '../../database/queries/ledger';
import {requireEntity} from '../../repositories/requireEntity';
import type {PrintDocument} from './blocks';
import {buildLotSlip} from './lotSlip';
import {buildPickupReceipt, type PickupReceiptData} from './pickupReceipt';
import {
  createDocumentContext,
  type DocumentContext,
  type DocumentOptions,
} from './sections';
import {buildStatement} from './statement';
import {buildTestPage} from './testPage';

async function loadLotSlip(
  reader: SqlReader,
  context: DocumentContext,
  lotId: string,
): Promise<PrintDocument> {
  const lot = await requireEntity(reader, 'lots', lotId);
  const customer = await requireEntity(reader, 'customers', lot.customerId);
  return buildLotSlip(context, lot, customer);
}

async function loadStatement(
  reader: SqlReader,
  context: DocumentContext,
  {customerId, dateRange}: {customerId: string; dateRange: DateRange},
): Promise<PrintDocument> {
  const {timeZone} = context.facility;
  return buildStatement(context, {
    customer: await requireEntity(reader, 'customers', customerId),
    statement: await getStatement(reader, customerId, dateRange, timeZone),
    currentBalanceMinor: await getCustomerBalance(reader, customerId),
  });
}

/** A sync can move a staff payment from the ledger to the held payments. */
async function findPayment(
  reader: SqlReader,
  paymentId: string,
): Promise<PickupReceiptData['payment']> {
  const heldPayment = await findEntity(reader, 'heldPayments', paymentId);
  return heldPayment?.status === 'pending'
    ? heldPayment
    : findEntity(reader, 'ledgerEntries', paymentId);
}

async function loadPickupReceipt(
  reader: SqlReader,
  context: DocumentContext,
  {customerId, lotIds, paymentId}: PickupReference,
): Promise<PrintDocument> {
  const lots = await findEntities(reader, 'lots', 'id', lotIds);
  return buildPickupReceipt(context, {
    customer: await requireEntity(reader, 'customers', customerId),
    lots: lots.sort((left, right) => left.createdAt - right.createdAt),
    payment: paymentId === null ? null : await findPayment(reader, paymentId),
    balanceMinor: await getCustomerBalance(reader, customerId),
  });
}

/** Builds the requested document from the current local data. */
export async function loadDocument(
  reader: SqlReader,
  request: DocumentRequest,
  options: DocumentOptions,
): Promise<PrintDocument> {
  const context = createDocumentContext(options);
  switch (request.kind) {
    case 'lotSlip':
      return loadLotSlip(reader, context, request.lotId);
    case 'statement':
      return loadStatement(reader, context, request);
    case 'pickupReceipt':
      return loadPickupReceipt(reader, context, request);
    case 'testPage':
      return buildTestPage(context);
  }
}
