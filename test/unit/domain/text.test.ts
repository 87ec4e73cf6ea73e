import {getInitials} from '../../../src/domain/text';

test.each([
  ['Ravi T.', 'RT'],
  ['latha', 'L'],
  ['K.M. Jose', 'KM'],
  ['Ravi (Estate)', 'RE'],
  ['Ravi മാത്യു', 'R'],
  ['സാജു മാത്യു', 'സാ'],
  ['ശ്രീജ', 'ശ്രീ'],
  ['செல்வி ராஜன்', 'செ'],
  ['ஸ்ரீதர்', 'ஸ்ரீ'],
  ['🌿 Estate', '🌿'],
  ['', ''],
])('the initials of %j are %j', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
