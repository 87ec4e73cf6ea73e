import {
  calculateYieldPercent,
  validateWeights,
} from '../../../src/domain/weights';

test.each([
  [24_900, 'dried', null, 'weightUnusuallyLow'],
  [25_000, 'dried', null, null],
  [83_333, 'dried', null, null],
  [152_000, 'dried', null, 'weightUnusuallyHigh'],
  [152_000, 'drying', null, null],
  [250_000, 'ready', null, 'weightUnusuallyHigh'],
  [250_001, 'dried', 'weightAboveRaw', null],
  [null, 'drying', null, null],
] as const)(
  '%p g of 250 kg in %s gives error %p and warning %p',
  (weightGrams, stage, error, warning) => {
    expect(validateWeights({rawGrams: 250_000, weightGrams, stage})).toEqual({
      error,
      warning,
    });
  },
);

test.each([
  [52_000, 20.8],
  [52_125, 20.9],
  [null, null],
])('%p g of 250 kg is a yield of %p percent', (dryGrams, expected) => {
  expect(calculateYieldPercent(250_000, dryGrams)).toBe(expected);
});
