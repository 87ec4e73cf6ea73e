import serverStageNames from '../../server/app/notifications/stage_names.json';
import {i18n} from '../../src/i18n';
import {LANGUAGES} from '../../src/i18n/languages';
import {en} from '../../src/i18n/locales/en';
import {ml} from '../../src/i18n/locales/ml';
import {ta} from '../../src/i18n/locales/ta';

const LOCALES = {en, ml, ta};
const VARIABLE_PATTERN = /\{\{.*?\}\}/g;
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

/** Returns `[key, text]` pairs with dotted keys, such as "common.actions.save". */
function listTexts(resources: object, keyPrefix = ''): [string, string][] {
  return Object.entries(resources).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[keyPrefix + key, value]]
      : listTexts(value, `${keyPrefix}${key}.`),
  );
}

function getVariablesByKey(locale: object) {
  return Object.fromEntries(
    listTexts(locale).map(([key, text]) => [
      key,
      new Set(text.match(VARIABLE_PATTERN)),
    ]),
  );
}

function listPluralKeys(locale: object) {
  return listTexts(locale)
    .map(([key]) => key)
    .filter(key => PLURAL_SUFFIX_PATTERN.test(key))
    .sort();
}

describe.each(['ml', 'ta'] as const)('the %s translation', language => {
  test('keeps the interpolation variables of every English text', () => {
    expect(getVariablesByKey(LOCALES[language])).toEqual(getVariablesByKey(en));
  });

  test('keeps the plural forms of every English text', () => {
    expect(listPluralKeys(LOCALES[language])).toEqual(listPluralKeys(en));
  });
});

test.each([
  ['ml', 1, 'ഫോട്ടോ ചേർത്തു'],
  ['ml', 2, '2 ഫോട്ടോകൾ ചേർത്തു'],
  ['ta', 1, 'போட்டோ சேர்ந்தது'],
  ['ta', 2, '2 போட்டோக்கள் சேர்ந்தன'],
])('%s selects the plural form for count %i', (language, count, expected) => {
  expect(i18n.getFixedT(language, 'photos')('added', {count})).toBe(expected);
});

test.each(LANGUAGES)('the server has the app’s %s stage names', language => {
  const {received, dried, ready, picked_up} = LOCALES[language].common.stages;

  expect(serverStageNames[language]).toEqual({
    received,
    dried,
    ready,
    picked_up,
  });
});
