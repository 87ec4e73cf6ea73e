import {findUnknownVariables} from '../../../src/domain/templates';

test.each([
  ['{name} {code} {stage} {rawKg} {dryKg}', []],
  ['No variables', []],
  ['{weight} and {weight}', ['{weight}']],
  ['{Name} { code } {പേര്}', ['{Name}', '{ code }', '{പേര്}']],
])('the unknown variables of %j are %j', (template, expected) => {
  expect(findUnknownVariables(template)).toEqual(expected);
});
