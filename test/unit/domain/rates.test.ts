import {getEffectiveRate} from '../../../src/domain/rates';

test("a customer's own rate overrides the facility's", () => {
  expect(getEffectiveRate({rateMinor: 400}, {rateMinor: 350})).toBe(350);
});

test("a customer without a rate pays the facility's", () => {
  expect(getEffectiveRate({rateMinor: 400}, {rateMinor: null})).toBe(400);
});
