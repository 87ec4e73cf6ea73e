import {
  formatPhone,
  formatShortPhone,
  parsePhone,
} from '../../../src/domain/phone';

test.each([
  '090000 00163',
  '919000000163',
  '+91 90000-00163',
  '(+91) 9000000163',
  '00919000000163',
  '\u202a+91 90000 00163\u202c',
  '൯൦൦൦൦൦൦൧൬൩',
])('normalizes %j to E.164', text => {
  expect(parsePhone(text)).toEqual({value: '+919000000163'});
});

test('keeps a national number that starts with the calling code', () => {
  expect(parsePhone('9190000163')).toEqual({value: '+919190000163'});
});

test('reads a national number of the given country', () => {
  expect(parsePhone('050 123 4567', 'AE')).toEqual({value: '+971501234567'});
});

test.each([
  '90000',
  '900000016',
  '90000001634',
  'call 9000000163',
  '9000000163 x5',
  '9.19E+11',
])('refuses %j', text => {
  expect(parsePhone(text)).toEqual({error: 'phoneInvalid'});
});

test('groups the digits of a number', () => {
  expect(formatPhone('+919000000163')).toBe('+91 90000 00163');
});

test.each([
  ['+919000000163', '90000 00163'],
  ['+971501234567', '+971 50 123 4567'],
])('shortens %s to %s', (phone, expected) => {
  expect(formatShortPhone(phone)).toBe(expected);
});
