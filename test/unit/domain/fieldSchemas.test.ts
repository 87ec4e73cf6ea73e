import * as fields from '../../../src/domain/fieldSchemas';

function getErrors(field, text) {
  return field.safeParse(text).error?.issues.map(issue => issue.message);
}

test.each([
  ['nameField', ' Jose\u0301 ', 'José'],
  ['noteField', '  ', null],
  ['optionalPhoneField', '', null],
  ['bagCountField', '൩', 3],
  ['otpCodeField', '123 456', '123456'],
  ['currencyField', 'inr', 'INR'],
  ['upiIdField', ' dryers@okbank ', 'dryers@okbank'],
  ['paymentAmountField', '600', 60_000],
  ['adjustmentAmountField', '−50', -5000],
])('%s turns %j into %j', (fieldName, text, expected) => {
  expect(fields[fieldName].parse(text)).toBe(expected);
});

test.each([
  ['nameField', ' ', 'nameRequired'],
  ['reasonField', '', 'reasonRequired'],
  ['customerIdField', '', 'customerRequired'],
  ['optionalPhoneField', '123', 'phoneInvalid'],
  ['upiIdField', 'dryers', 'upiIdInvalid'],
  ['templateField', 'Lot {lot}', 'templateVariableUnknown'],
  ['paymentAmountField', '', 'amountRequired'],
  ['paymentAmountField', '0', 'amountNotPositive'],
  ['paymentAmountField', '-5', 'amountNotPositive'],
  ['adjustmentAmountField', '0.00', 'amountZero'],
])('%s refuses %j with only %s', (fieldName, text, error) => {
  expect(getErrors(fields[fieldName], text)).toEqual([error]);
});

describe.each([
  ['chamberField', 20, 'labelTooLong'],
  ['nameField', 80, 'nameTooLong'],
  ['noteField', 200, 'shortTextTooLong'],
  ['customerNotesField', 500, 'longTextTooLong'],
])('%s with a limit of %d code points', (fieldName, maxLength, error) => {
  test('accepts text at the limit', () => {
    expect(
      getErrors(fields[fieldName], '🌿'.repeat(maxLength)),
    ).toBeUndefined();
  });

  test('refuses longer text', () => {
    expect(getErrors(fields[fieldName], 'a'.repeat(maxLength + 1))).toEqual([
      error,
    ]);
  });
});

test.each([
  ['dried', '', ['weightRequired']],
  ['drying', '', undefined],
  ['dried', '260', ['weightAboveRaw']],
  ['ready', '260', ['weightAboveRaw']],
] as const)(
  'entering %s with %j of 250 kg gives the errors %j',
  (stage, text, expected) => {
    expect(
      getErrors(
        fields.createTransitionWeightField({rawGrams: 250_000, stage}),
        text,
      ),
    ).toEqual(expected);
  },
);

test('an edited raw weight cannot be below the dry weight', () => {
  expect(
    getErrors(
      fields.createRawWeightField({dryGrams: 52_000, stage: 'dried'}),
      '50',
    ),
  ).toEqual(['rawBelowDry']);
});
