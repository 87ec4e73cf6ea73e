import {
  createCenteredText,
  createText,
  DIVIDER,
} from '../../../src/services/printing/documents/blocks';
import {decodePaperStatus} from '../../../src/services/printing/escPosCommands';
import {encodeEscPos} from '../../../src/services/printing/escPosEncoder';
import {decodeEscPos} from '../../fakes/printer/decodeEscPos';
import {getPrintedLines, scanQrCode} from '../../support/printers';

describe('encodeEscPos', () => {
  test('starts with a reset, leaves Chinese mode and selects CP437', () => {
    expect([...encodeEscPos([], 58).slice(0, 7)]).toEqual([
      0x1b, 0x40, 0x1c, 0x2e, 0x1b, 0x74, 0x00,
    ]);
  });

  test('ends with a feed of four lines and a cut', () => {
    expect([...encodeEscPos([], 58).slice(-7)]).toEqual([
      0x1b, 0x64, 0x04, 0x1d, 0x56, 0x42, 0x00,
    ]);
  });

  test.each([
    [58, 32],
    [80, 42],
  ])('lays out %i mm paper in %i columns', (widthMm, columnCount) => {
    const printout = decodeEscPos(encodeEscPos([DIVIDER], widthMm));

    expect(printout.text).toHaveLength(columnCount);
  });

  test('wraps large text at half the column count', () => {
    const block = createCenteredText('Green Valley Dryers', 'large');

    expect(decodeEscPos(encodeEscPos([block], 58)).text).toBe(
      'Green Valley\nDryers',
    );
  });

  test('does not pass on a control character in user text', () => {
    const printout = decodeEscPos(
      encodeEscPos([createText('Ravi\x1b@T.')], 58),
    );

    expect(getPrintedLines(printout)).toEqual(['Ravi@T.']);
  });

  test('prints a readable QR code for an 80-letter Malayalam payee name', () => {
    const content = `upi://pay?pa=unit@bank&pn=${encodeURIComponent('ക'.repeat(80))}`;

    const printout = decodeEscPos(
      encodeEscPos([{kind: 'qrCode', content}], 58),
    );

    expect(scanQrCode(printout)).toBe(content);
  });
});

describe('decodePaperStatus', () => {
  test.each([
    [[0x12], 'paperPresent'],
    [[0x1e], 'paperPresent'],
    [[0x72], 'paperAbsent'],
    [[0x7e], 'paperAbsent'],
  ])('decodes %j as %s', (bytes, expected) => {
    expect(decodePaperStatus(Uint8Array.from(bytes))).toBe(expected);
  });

  test('ignores a notification that is not a status reply', () => {
    expect(decodePaperStatus(Uint8Array.of(0x02, 0xf4, 0x72))).toBeNull();
  });
});
