import {layOutRow, wrapText} from '../../../src/services/printing/textLayout';

describe('wrapText', () => {
  test('breaks at the last space that fits', () => {
    expect(wrapText('Green Valley Dryers', 12)).toEqual([
      'Green Valley',
      'Dryers',
    ]);
  });

  test('splits a word that is longer than a line', () => {
    expect(wrapText('Nedumkandam', 8)).toEqual(['Nedumkan', 'dam']);
  });
});

describe('layOutRow', () => {
  test('aligns the value with the right edge', () => {
    expect(layOutRow('Ratio', '4.81', 16)).toEqual(['Ratio       4.81']);
  });

  test('wraps a long label to the left of the value', () => {
    expect(layOutRow('Regular customer discount', '-50.00', 24)).toEqual([
      'Regular customer  -50.00',
      'discount',
    ]);
  });

  test('moves a long value below the label', () => {
    expect(layOutRow('Balance', 'Rs 99,99,999.00', 16)).toEqual([
      'Balance',
      ' Rs 99,99,999.00',
    ]);
  });
});
