import {encodeAmount, encodeWeight} from '../../domain/decimal';
import {planRollback} from '../../domain/lotRules';
import {getEffectiveRate} from '../../domain/rates';
import {ACTIVE_STAGES, getNextStage} from '../../domain/stages';
import {validateWeights} from '../../domain/weights';
import type {PushPayload} from '../../types/api';
import type {Grams, Lot, Stage} from '../../types/entities';
import type {Mutation} from '../../types/outbox';
import {mapOptional} from '../../utils/objects';
import {AppError} from '../AppError';
import type {SqlReader} from '../database/Database';
import {findEntities, findEntity} from '../database/entityTables';
import type {Workspace} from '../session/workspace';
import {planPayment, type PaymentInput} from './ledgerRepository';
import {requireEntity} from './requireEntity';
import {getWriteTime} from './writeTime';

/** The form creates `eventId` when it opens, so that a double tap saves one event. */
interface EventInput {
  eventId: string;
  lotId: string;
}

export interface StageAdvance extends EventInput {
  /** The stage that the user saw offered. It must still be the lot's next stage. */
  stage: Stage;
  /** Required for Dried. */
  weightGrams: Grams | null;
  chamber?: string | null;
}

type EventFields = Omit<PushPayload<'stageEvents'>, 'lotId' | 'at'>;

export function buildEventMutation(
  eventId: string,
  lot: Pick<Lot, 'id' | 'customerId' | 'updatedAt'>,
  fields: EventFields,
): Mutation {
  const payload = {...fields, lotId: lot.id, at: getWriteTime(lot.updatedAt)};
  return {
    table: 'stageEvents',
    rowId: eventId,
    op: 'upsert',
    payload,
    lotId: lot.id,
    customerId: lot.customerId,
  };
}

async function planEvent(
  reader: SqlReader,
  {eventId, lotId}: EventInput,
  planFields: (lot: Lot) => Promise<EventFields>,
): Promise<Mutation[]> {
  if (await findEntity(reader, 'stageEvents', eventId)) {
    return [];
  }
  const lot = await requireEntity(reader, 'lots', lotId);
  return [buildEventMutation(eventId, lot, await planFields(lot))];
}

function createStageConflict(lot: Lot, action: string): AppError {
  return new AppError(
    'stage_conflict',
    `Cannot ${action} lot ${lot.id} in stage ${lot.stage}`,
  );
}

function encodeValidWeight(lot: Lot, weightGrams: Grams): string {
  if (
    validateWeights({rawGrams: lot.rawGrams, weightGrams, stage: lot.stage})
      .error
  ) {
    throw new AppError(
      'weight_above_raw',
      `weightGrams ${weightGrams} exceeds rawGrams ${lot.rawGrams}`,
    );
  }
  return encodeWeight(weightGrams);
}

function planAdvance(
  reader: SqlReader,
  facilityId: string,
  advance: StageAdvance,
): Promise<Mutation[]> {
  const {stage, weightGrams, chamber} = advance;
  return planEvent(reader, advance, async lot => {
    if (stage !== getNextStage(lot.stage)) {
      throw createStageConflict(lot, `advance to ${stage}`);
    }
    const weightKg = mapOptional(weightGrams, grams =>
      encodeValidWeight(lot, grams),
    );
    if (stage !== 'dried') {
      return {kind: 'transition', stage, weightKg, chamber};
    }
    if (weightKg === null) {
      throw new AppError(
        'invalid_payload',
        'weightGrams is required for stage dried',
      );
    }
    const facility = await requireEntity(reader, 'facilities', facilityId);
    const customer = await findEntity(reader, 'customers', lot.customerId);
    return {
      kind: 'transition',
      stage,
      weightKg,
      ratePerKg: encodeAmount(getEffectiveRate(facility, customer)),
    };
  });
}

/** Advances all of the lots or none. A pickup can save its `payment` in the same transaction. */
export function advanceLots(
  {outbox, session}: Workspace,
  advances: StageAdvance[],
  payment?: PaymentInput,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const mutations: Mutation[] = [];
    for (const advance of advances) {
      mutations.push(
        ...(await planAdvance(transaction, session.member.facilityId, advance)),
      );
    }
    return payment
      ? [...mutations, ...(await planPayment(transaction, payment))]
      : mutations;
  });
}

export function logWeight(
  {outbox}: Workspace,
  input: EventInput & {weightGrams: Grams},
): Promise<void> {
  return outbox.saveMutations(transaction =>
    planEvent(transaction, input, async lot => {
      if (lot.stage === 'cancelled') {
        throw createStageConflict(lot, 'weigh');
      }
      return {
        kind: 'weight',
        stage: lot.stage,
        weightKg: encodeValidWeight(lot, input.weightGrams),
      };
    }),
  );
}

/** Only an owner may set `waivesCharge`. */
export function cancelLot(
  {outbox}: Workspace,
  input: EventInput & {reason: string | null; waivesCharge: boolean},
): Promise<void> {
  return outbox.saveMutations(transaction =>
    planEvent(transaction, input, async lot => {
      if (!ACTIVE_STAGES.includes(lot.stage)) {
        throw createStageConflict(lot, 'cancel');
      }
      return {
        kind: 'transition',
        stage: 'cancelled',
        reason: input.reason,
        waivesCharge: input.waivesCharge,
      };
    }),
  );
}

/** Steps the lot back from `fromStage`, the stage that the user saw, or undoes its cancellation. */
export function rollBackLot(
  {outbox}: Workspace,
  input: EventInput & {fromStage: Stage; reason: string},
): Promise<void> {
  return outbox.saveMutations(transaction =>
    planEvent(transaction, input, async lot => {
      const plan = planRollback(
        lot.rawGrams,
        await findEntities(transaction, 'stageEvents', 'lotId', [lot.id]),
      );
      if (!plan || lot.stage !== input.fromStage) {
        throw createStageConflict(lot, 'roll back');
      }
      return {kind: 'rollback', ...plan, reason: input.reason};
    }),
  );
}
