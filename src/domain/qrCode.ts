import createQrCode from 'qrcode-generator';

/** The blank margin, in modules, that a scanner needs on each side of a QR code. */
export const QR_QUIET_ZONE_MODULES = 4;

/**
 * Returns the square of modules, by row and without the quiet zone; true is dark.
 * `asciiText` must be ASCII, such as a percent-encoded URI.
 */
export function createQrMatrix(asciiText: string): boolean[][] {
  const qrCode = createQrCode(0, 'M');
  qrCode.addData(asciiText);
  qrCode.make();
  const length = qrCode.getModuleCount();
  return Array.from({length}, (_row, rowIndex) =>
    Array.from({length}, (_module, columnIndex) =>
      qrCode.isDark(rowIndex, columnIndex),
    ),
  );
}
