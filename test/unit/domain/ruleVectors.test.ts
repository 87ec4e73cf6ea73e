// `server/tests/test_rule_vectors.py` runs the same cases against the server's rules.
import {decodeHundredths, decodeWeight} from '../../../src/domain/decimal';
import {
  calculateCharge,
  calculateRatio,
  deriveLotState,
  planChargeEntries,
} from '../../../src/domain/lotRules';
import {renderTemplate} from '../../../src/domain/templates';
import {buildLedgerEntry, buildStageEvent} from '../../support/entityBuilders';
import chargePlanVectors from '../../vectors/chargePlans.json';
import chargeVectors from '../../vectors/charges.json';
import lotStateVectors from '../../vectors/lotStates.json';
import ratioVectors from '../../vectors/ratios.json';
import templateVectors from '../../vectors/templates.json';

function deriveVectorState(vector) {
  const events = vector.events.map(({minute, weightKg, ratePerKg, ...fields}) =>
    buildStageEvent({
      ...fields,
      at: minute * 60_000,
      weightGrams: weightKg ? decodeWeight(weightKg) : null,
      rateMinor: ratePerKg ? decodeHundredths(ratePerKg) : null,
    }),
  );
  return deriveLotState(decodeWeight(vector.rawKg), events);
}

function buildChargeEntry({rawKg, ratePerKg, ...fields}) {
  return buildLedgerEntry({
    ...fields,
    rawGrams: decodeWeight(rawKg),
    rateMinor: decodeHundredths(ratePerKg),
  });
}

test.each(chargeVectors)(
  '$rawKg kg at $ratePerKg is charged $expected',
  ({rawKg, ratePerKg, expected}) => {
    expect(
      calculateCharge(decodeWeight(rawKg), decodeHundredths(ratePerKg)),
    ).toBe(decodeHundredths(expected));
  },
);

test.each(ratioVectors)(
  '$rawKg kg dried to $weightKg kg has the ratio $expected',
  ({rawKg, weightKg, expected}) => {
    expect(calculateRatio(decodeWeight(rawKg), decodeWeight(weightKg))).toBe(
      decodeHundredths(expected),
    );
  },
);

test.each(lotStateVectors)('lot state: $name', vector => {
  const {stage, dryKg, ratio, charge} = vector.expected;

  expect(deriveVectorState(vector)).toMatchObject({
    stage,
    dryGrams: dryKg && decodeWeight(dryKg),
    ratioHundredths: ratio && decodeHundredths(ratio),
    chargeMinor: decodeHundredths(charge),
  });
});

test.each(chargePlanVectors)('charge plan: $name', vector => {
  const plan = planChargeEntries(
    {customerId: vector.customerId, rawGrams: decodeWeight(vector.rawKg)},
    deriveVectorState(vector),
    vector.entries.map(buildChargeEntry),
  );

  const reversals = plan.reversals.map(({entry, cause}) => ({
    entryId: entry.id,
    cause,
  }));
  expect({...plan, reversals}).toEqual(vector.expected);
});

test.each(templateVectors)(
  'template: $name',
  ({template, values, expected}) => {
    expect(renderTemplate(template, values)).toBe(expected);
  },
);
