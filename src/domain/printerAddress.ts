import {normalizeNumericText} from './text';

export const DEFAULT_PRINTER_PORT = 9100;
const MAX_PORT = 65_535;
const ADDRESS_PATTERN = /^(\d{1,3}(?:\.\d{1,3}){3})(?::(\d+))?$/;

export interface PrinterAddress {
  address: string;
  /** Null unless the text has a `:port` suffix. */
  port: number | null;
}

/** Returns null unless `text` is an integer from 1 to 65535. */
export function parsePort(text: string): number | null {
  const digits = normalizeNumericText(text);
  const port = Number(digits);
  return /^\d+$/.test(digits) && port >= 1 && port <= MAX_PORT ? port : null;
}

/** Parses an IPv4 address with an optional port. Returns null if `text` is not one. */
export function parsePrinterAddress(text: string): PrinterAddress | null {
  // Some decimal keypads have a comma and no dot.
  const compactText = normalizeNumericText(text)
    .replace(/ /g, '')
    .replace(/,/g, '.');
  const [, hostText, portText] = ADDRESS_PATTERN.exec(compactText) ?? [];
  if (hostText === undefined) {
    return null;
  }
  // Self-test pages print "192.168.001.087", which a resolver would read as octal.
  const octets = hostText.split('.').map(Number);
  const port = parsePort(portText ?? '');
  if (octets.some(octet => octet > 255) || (portText && port === null)) {
    return null;
  }
  return {address: octets.join('.'), port};
}
