import {encodeWeight} from '../../domain/decimal';
import {validateWeights} from '../../domain/weights';
import type {PushPayload} from '../../types/api';
import type {Lot} from '../../types/entities';
import type {Mutation} from '../../types/outbox';
import {generateId} from '../../utils/generateId';
import {mapOptional} from '../../utils/objects';
import {AppError} from '../AppError';
import type {Transaction} from '../database/Database';
import {findEntities, findEntity} from '../database/entityTables';
import {getSyncMetadata} from '../database/syncMetadata';
import type {Outbox} from '../outbox/Outbox';
import type {Workspace} from '../session/workspace';
import {requireEntity} from './requireEntity';
import {buildEventMutation} from './stageEventRepository';
import {getWriteTime} from './writeTime';

export type LotFields = Pick<
  Lot,
  'customerId' | 'rawGrams' | 'bagCount' | 'gradeNote'
>;

function encodeFields({
  rawGrams,
  ...fields
}: Partial<LotFields>): PushPayload<'lots'> {
  return {...fields, rawKg: mapOptional(rawGrams, encodeWeight)};
}

function buildLotMutation(
  lot: Pick<Lot, 'id' | 'customerId'>,
  payload: PushPayload<'lots'>,
  op: Mutation['op'] = 'upsert',
): Mutation {
  return {
    table: 'lots',
    rowId: lot.id,
    op,
    payload,
    lotId: lot.id,
    customerId: payload.customerId ?? lot.customerId,
  };
}

/** Returns a code such as `L-0142-B`, which no other device of the facility can produce. */
async function allocateLotCode(
  transaction: Transaction,
  deviceSuffix: string | null,
): Promise<string> {
  if (deviceSuffix === null) {
    throw new AppError(
      'forbidden',
      'A session without a deviceSuffix cannot create lots',
    );
  }
  await transaction.executeSql(
    'UPDATE syncMetadata SET lastLotNumber = lastLotNumber + 1',
  );
  const {lastLotNumber} = await getSyncMetadata(transaction);
  return `L-${String(lastLotNumber).padStart(4, '0')}-${deviceSuffix}`;
}

/** Drops the suffixed code if the server's code arrived in time, because no sack carries it. */
async function confirmLotCode(outbox: Outbox, lotId: string): Promise<Lot> {
  const lot = await requireEntity(outbox.database, 'lots', lotId);
  if (lot.alternateCode !== null) {
    await outbox.saveMutations(async () => [
      buildLotMutation(lot, {alternateCode: null, updatedAt: getWriteTime()}),
    ]);
  }
  return {...lot, alternateCode: null};
}

/**
 * Saves a lot with its Received event, and returns it with the code to write on the sack.
 * Saves nothing if `lotId` exists, so that a double tap takes in one lot.
 */
export async function createLot(
  {outbox, sync, session, database}: Workspace,
  lotId: string,
  fields: LotFields,
): Promise<Lot> {
  await outbox.saveMutations(async transaction => {
    if (await findEntity(transaction, 'lots', lotId)) {
      return [];
    }
    const code = await allocateLotCode(transaction, session.deviceSuffix);
    const lot = {id: lotId, customerId: fields.customerId, updatedAt: 0};
    return [
      buildLotMutation(lot, {
        ...encodeFields(fields),
        code,
        updatedAt: getWriteTime(),
      }),
      buildEventMutation(generateId(), lot, {
        kind: 'transition',
        stage: 'received',
      }),
    ];
  });
  const [savedLot] = await Promise.all([
    requireEntity(database, 'lots', lotId),
    sync.waitForLotCode(lotId),
  ]);
  // The push can end the session, which closes the database. The lot is saved all the same.
  return confirmLotCode(outbox, lotId).catch(() => savedLot);
}

/** `changes` must hold only the fields that the user changed. */
export function updateLot(
  {outbox}: Workspace,
  lotId: string,
  changes: Partial<LotFields>,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const lot = await requireEntity(transaction, 'lots', lotId);
    const rawGrams = changes.rawGrams ?? lot.rawGrams;
    if (
      validateWeights({rawGrams, weightGrams: lot.dryGrams, stage: lot.stage})
        .error
    ) {
      throw new AppError(
        'raw_below_dry',
        `rawGrams ${rawGrams} is below dryGrams ${lot.dryGrams}`,
      );
    }
    if (Object.keys(changes).length === 0) {
      return [];
    }
    return [
      buildLotMutation(lot, {
        ...encodeFields(changes),
        updatedAt: getWriteTime(lot.updatedAt),
      }),
    ];
  });
}

export function deleteLot({outbox}: Workspace, lotId: string): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const lot = await requireEntity(transaction, 'lots', lotId);
    const entries = await findEntities(transaction, 'ledgerEntries', 'lotId', [
      lotId,
    ]);
    if (entries.length > 0) {
      throw new AppError(
        'lot_has_ledger_entries',
        `Lot ${lotId} has ${entries.length} ledger entries`,
      );
    }
    return [
      buildLotMutation(lot, {updatedAt: getWriteTime(lot.updatedAt)}, 'delete'),
    ];
  });
}
