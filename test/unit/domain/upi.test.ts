import {buildUpiUri} from '../../../src/domain/upi';

const PAYEE = {name: 'Jose & Sons', upiId: 'dryers@okbank', currency: 'INR'};

test('the URI carries the amount and the escaped name', () => {
  expect(buildUpiUri(PAYEE, 125_050)).toBe(
    'upi://pay?pa=dryers@okbank&pn=Jose%20%26%20Sons&am=1250.50&cu=INR',
  );
});

test.each([
  ['a UPI id', {...PAYEE, upiId: null}, 100],
  ['rupees', {...PAYEE, currency: 'USD'}, 100],
  ['an amount due', PAYEE, 0],
])('there is no URI without %s', (_, payee, amountMinor) => {
  expect(buildUpiUri(payee, amountMinor)).toBeNull();
});
