import fc from 'fast-check';
import {toPrintableText} from '../../../src/services/printing/printableText';
import {PROPERTY_OPTIONS} from '../../support/properties';

describe('toPrintableText', () => {
  test.each([
    ['രവി', 'Ravi'],
    ['സാജു മാത്യു', 'Saju Mathyu'],
    ['കൃഷ്ണൻകുട്ടി', 'Krishnankutti'],
    ['ആന്റണി', 'Antani'],
    ['തങ്കച്ചൻ', 'Thankachan'],
    ['ജോസഫ്', 'Josaph'],
    ['നെടുങ്കണ്ടം', 'Netunkandam'],
    ['കുഞ്ഞുമോൾ', 'Kunjumol'],
  ])('spells the Malayalam name %s as %s', (name, expected) => {
    expect(toPrintableText(name)).toBe(expected);
  });

  test.each([
    ['கணேசன்', 'Kanesan'],
    ['முருகன்', 'Murugan'],
    ['செல்வி ராஜன்', 'Selvi Rajan'],
    ['பாண்டியன்', 'Pandiyan'],
    ['முத்துலக்ஷ்மி', 'Muthulakshmi'],
    ['தங்கம்', 'Thangam'],
    ['அழகர்', 'Azhagar'],
  ])('spells the Tamil name %s as %s', (name, expected) => {
    expect(toPrintableText(name)).toBe(expected);
  });

  test('reads a chillu typed as consonant, virama and joiner', () => {
    expect(toPrintableText('രാജന\u0d4d\u200d')).toBe('Rajan');
  });

  test('reads a two-part vowel sign typed as its parts', () => {
    expect(toPrintableText('ത\u0d47\u0d3eമസ്')).toBe('Thomas');
  });

  test.each([
    ['−₹50.00', '-Rs 50.00'],
    ['2 – 8 Jan', '2 - 8 Jan'],
    ['250\u00a0kg × 4.00', '250 kg x 4.00'],
    ['José D’Souza', "Jose D'Souza"],
    ['1½ bags', '1 1/2 bags'],
    ['Ravi 🙂 T.', 'Ravi T.'],
    ['first\nsecond', 'first second'],
  ])('folds %j to %j', (text, expected) => {
    expect(toPrintableText(text)).toBe(expected);
  });

  test('marks the letters of an unsupported script', () => {
    expect(toPrintableText('李明')).toBe('??');
  });

  test('returns printable ASCII for any input', () => {
    fc.assert(
      fc.property(fc.string({unit: 'binary'}), text => {
        expect(toPrintableText(text)).toMatch(/^[ -~]*$/);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
