import jsQR from 'jsqr';
import type {PrinterSettings} from '../../src/types/printers';
import {FAKE_BLUETOOTH_PRINTER} from '../fakes/printer/FakeBluetoothClient';
import {
  FAKE_PRINTER_HOST,
  FAKE_PRINTER_PORT,
} from '../fakes/printer/FakeTcpClient';
import type {Printout} from '../fakes/printer/decodeEscPos';

export const WIFI_PRINTER = {
  id: 'wifi-printer',
  name: 'Counter',
  kind: 'wifi',
  address: FAKE_PRINTER_HOST,
  port: FAKE_PRINTER_PORT,
  widthMm: 80,
} satisfies PrinterSettings;

export const BLUETOOTH_PRINTER = {
  id: 'bluetooth-printer',
  name: 'Weighing shed',
  kind: 'bluetooth',
  address: FAKE_BLUETOOTH_PRINTER.id,
  widthMm: 58,
} satisfies PrinterSettings;

/** Returns the printed lines with their padding collapsed: "Ratio 4.81". */
export function getPrintedLines(printout: Pick<Printout, 'text'>): string[] {
  return printout.text.split('\n').map(line => line.replace(/ +/g, ' ').trim());
}

/** Returns the content of the printout's QR code, or null if it has no readable one. */
export function scanQrCode(printout: Printout): string | null {
  const raster = printout.elements.find(element => element.kind === 'raster');
  if (!raster) {
    return null;
  }
  const dots = raster.dots.flat();
  const pixels = dots.flatMap(isBlack =>
    isBlack ? [0, 0, 0, 255] : [255, 255, 255, 255],
  );
  const height = raster.dots.length;
  const width = dots.length / height;
  return jsQR(Uint8ClampedArray.from(pixels), width, height)?.data ?? null;
}
