import fc from 'fast-check';
import {MAX_RATE_MINOR, MAX_WEIGHT_GRAMS} from '../../../src/domain/limits';
import {
  calculateCharge,
  deriveLotState,
  planRollback,
} from '../../../src/domain/lotRules';
import {getNextStage, STAGE_ORDER} from '../../../src/domain/stages';
import {buildStageEvent} from '../../support/entityBuilders';
import {PROPERTY_OPTIONS} from '../../support/properties';

function buildTransitions(stages) {
  return stages.map((stage, index) =>
    buildStageEvent({stage, weightGrams: 60_000 - index, rateMinor: 400}),
  );
}

test('a charge equals exact integer arithmetic within the limits', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: MAX_WEIGHT_GRAMS}),
      fc.integer({min: 1, max: MAX_RATE_MINOR}),
      (rawGrams, rateMinor) => {
        const expected = (BigInt(rawGrams) * BigInt(rateMinor) + 500n) / 1000n;
        expect(calculateCharge(rawGrams, rateMinor)).toBe(Number(expected));
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test('the state does not depend on the order in which events arrive', () => {
  const events = buildTransitions([...STAGE_ORDER, 'cancelled']);

  fc.assert(
    fc.property(
      fc.shuffledSubarray(events, {minLength: events.length}),
      shuffledEvents => {
        expect(deriveLotState(250_000, shuffledEvents)).toEqual(
          deriveLotState(250_000, events),
        );
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [['received', 'drying', 'dried'], 'drying'],
  [['received', 'drying', 'cancelled'], 'drying'],
  [[...STAGE_ORDER, 'cancelled'], 'ready'],
])('a rollback after %j returns the lot to %s', (stages, expected) => {
  const events = buildTransitions(stages);
  const rollback = buildStageEvent({
    kind: 'rollback',
    ...planRollback(250_000, events),
  });

  expect(deriveLotState(250_000, [...events, rollback]).stage).toBe(expected);
});

test('a lot in Received cannot be rolled back', () => {
  expect(planRollback(250_000, buildTransitions(['received']))).toBeNull();
});

test.each([
  ['dried', 'ready'],
  ['picked_up', null],
  ['cancelled', null],
] as const)('the stage after %s is %p', (stage, expected) => {
  expect(getNextStage(stage)).toBe(expected);
});
