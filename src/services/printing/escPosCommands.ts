/* eslint-disable no-bitwise -- ESC/POS packs dots and status flags into bits. */
import {splitIntoChunks} from '../../utils/collections';
import type {TextStyle} from './documents/blocks';

const EOT = 0x04;
const LF = 0x0a;
const DLE = 0x10;
const ESC = 0x1b;
const FS = 0x1c;
const GS = 0x1d;

export const RESET = [ESC, 0x40];
export const LEAVE_CHINESE_MODE = [FS, 0x2e];
export const SELECT_CODE_PAGE_437 = [ESC, 0x74, 0];
export const ALIGN_CENTER = [ESC, 0x61, 1];
export const FEED_FOUR_LINES = [ESC, 0x64, 4];
export const CUT_PAPER = [GS, 0x56, 0x42, 0];
export const REQUEST_PAPER_STATUS = Uint8Array.of(DLE, EOT, 4);

const CHARACTER_SIZES: Record<TextStyle, number> = {
  normal: 0x00,
  bold: 0x00,
  tall: 0x01,
  large: 0x11,
};

/** Keeps each raster command under 2 KB, for printers with a small buffer. */
const RASTER_BAND_ROW_COUNT = 24;

export function encodeTextStyle(style: TextStyle): number[] {
  const boldFlag = style === 'normal' ? 0 : 1;
  return [ESC, 0x45, boldFlag, GS, 0x21, CHARACTER_SIZES[style]];
}

/** `printableText` must be printable ASCII. */
export function encodeLine(printableText: string): number[] {
  return [...Array.from(printableText, letter => letter.charCodeAt(0)), LF];
}

function encodeUint16(value: number): number[] {
  return [value & 0xff, value >> 8];
}

/** Packs eight dots into each byte, the leftmost in the most significant bit. */
function packDots(dots: boolean[]): number[] {
  return splitIntoChunks(dots, 8).map(byteDots =>
    byteDots.reduce(
      (byte, isBlack, index) => (isBlack ? byte | (0x80 >> index) : byte),
      0,
    ),
  );
}

/** `dotRows` must be of equal length; true is black. */
export function encodeRaster(dotRows: boolean[][]): number[] {
  return splitIntoChunks(dotRows, RASTER_BAND_ROW_COUNT).flatMap(band => {
    const data = band.flatMap(packDots);
    const bytesPerRow = data.length / band.length;
    const size = [...encodeUint16(bytesPerRow), ...encodeUint16(band.length)];
    return [GS, 0x76, 0x30, 0, ...size, ...data];
  });
}

export type PaperStatus = 'paperPresent' | 'paperAbsent';

/** Returns null unless `bytes` is a status reply, whose bit pattern is 0xx1xx10. */
export function decodePaperStatus(bytes: Uint8Array): PaperStatus | null {
  const lastByte = bytes[bytes.length - 1];
  if (lastByte === undefined || bytes.some(byte => (byte & 0x93) !== 0x12)) {
    return null;
  }
  return (lastByte & 0x60) === 0x60 ? 'paperAbsent' : 'paperPresent';
}
