/* eslint-disable no-bitwise -- ESC/POS packs sizes and dots into bits. */

export type Alignment = 'left' | 'center' | 'right';

export interface PrintedLine {
  kind: 'line';
  text: string;
  alignment: Alignment;
  isBold: boolean;
  widthScale: number;
  heightScale: number;
}

export interface PrintedRaster {
  kind: 'raster';
  alignment: Alignment;
  /** Rows of dots; true is black. */
  dots: boolean[][];
}

export interface Printout {
  elements: (PrintedLine | PrintedRaster)[];
  /** The lines' text, joined by line feeds. */
  text: string;
  /** The cut is a job's last command, so false means a truncated job. */
  isCut: boolean;
}

export interface Command {
  name: (typeof COMMAND_FORMATS)[number]['name'] | 'character';
  /** The whole command, prefix included. */
  bytes: number[];
}

const COMMAND_FORMATS = [
  {name: 'lineFeed', prefix: [0x0a], headerLength: 1},
  {name: 'requestStatus', prefix: [0x10, 0x04], headerLength: 3},
  {name: 'reset', prefix: [0x1b, 0x40], headerLength: 2},
  {name: 'setBold', prefix: [0x1b, 0x45], headerLength: 3},
  {name: 'setAlignment', prefix: [0x1b, 0x61], headerLength: 3},
  {name: 'feedLines', prefix: [0x1b, 0x64], headerLength: 3},
  {name: 'setCodePage', prefix: [0x1b, 0x74], headerLength: 3},
  {name: 'leaveChineseMode', prefix: [0x1c, 0x2e], headerLength: 2},
  {name: 'setSize', prefix: [0x1d, 0x21], headerLength: 3},
  {name: 'cut', prefix: [0x1d, 0x56, 0x42], headerLength: 4},
  {name: 'printRaster', prefix: [0x1d, 0x76, 0x30], headerLength: 8},
] as const;

const RASTER_HEADER_LENGTH = 8;
const ALIGNMENTS: Alignment[] = ['left', 'center', 'right'];
const INITIAL_LINE: PrintedLine = {
  kind: 'line',
  text: '',
  alignment: 'left',
  isBold: false,
  widthScale: 1,
  heightScale: 1,
};

function getRasterSize(header: number[]) {
  const [xLow = 0, xHigh = 0, yLow = 0, yHigh = 0] = header.slice(4, 8);
  return {bytesPerRow: xLow + xHigh * 256, rowCount: yLow + yHigh * 256};
}

/** Returns null if the command at `offset` is incomplete, and throws if it is unknown. */
export function readCommand(bytes: number[], offset: number): Command | null {
  const header = bytes.slice(offset, offset + RASTER_HEADER_LENGTH);
  const [firstByte] = header;
  if (firstByte === undefined) {
    return null;
  }
  if (firstByte >= 0x20 && firstByte <= 0x7e) {
    return {name: 'character', bytes: [firstByte]};
  }
  const format = COMMAND_FORMATS.find(({prefix}) =>
    prefix.every((byte, index) => byte === (header[index] ?? byte)),
  );
  if (!format) {
    throw new Error(`Unknown ESC/POS command [${header}] at offset ${offset}`);
  }
  let length: number = format.headerLength;
  if (format.name === 'printRaster') {
    const {bytesPerRow, rowCount} = getRasterSize(header);
    length += bytesPerRow * rowCount;
  }
  return offset + length <= bytes.length
    ? {name: format.name, bytes: bytes.slice(offset, offset + length)}
    : null;
}

function decodeRasterDots(commandBytes: number[]): boolean[][] {
  const {bytesPerRow, rowCount} = getRasterSize(commandBytes);
  return Array.from({length: rowCount}, (_row, rowIndex) => {
    const offset = RASTER_HEADER_LENGTH + rowIndex * bytesPerRow;
    return commandBytes
      .slice(offset, offset + bytesPerRow)
      .flatMap(byte => [...byte.toString(2).padStart(8, '0')])
      .map(bit => bit === '1');
  });
}

/** Interprets `bytes` as a printer does. A trailing incomplete command or line is dropped. */
export function decodeEscPos(bytes: Iterable<number>): Printout {
  const input = [...bytes];
  const elements: Printout['elements'] = [];
  let line = {...INITIAL_LINE};
  let isCut = false;

  function appendRaster(dots: boolean[][]) {
    // Consecutive rasters print with no gap, so they form one image.
    const previousElement = elements.at(-1);
    if (previousElement?.kind === 'raster') {
      previousElement.dots.push(...dots);
    } else {
      elements.push({kind: 'raster', alignment: line.alignment, dots});
    }
  }

  let offset = 0;
  let command = readCommand(input, offset);
  while (command) {
    const argument = command.bytes.at(-1) ?? 0;
    switch (command.name) {
      case 'character':
        line.text += String.fromCharCode(argument);
        break;
      case 'lineFeed':
        elements.push(line);
        line = {...line, text: ''};
        break;
      case 'reset':
        line = {...INITIAL_LINE};
        break;
      case 'setBold':
        line.isBold = argument === 1;
        break;
      case 'setAlignment':
        line.alignment = ALIGNMENTS[argument] ?? 'left';
        break;
      case 'setSize':
        line.widthScale = (argument >> 4) + 1;
        line.heightScale = (argument & 0x0f) + 1;
        break;
      case 'printRaster':
        appendRaster(decodeRasterDots(command.bytes));
        break;
      case 'cut':
        isCut = true;
        break;
    }
    offset += command.bytes.length;
    command = readCommand(input, offset);
  }

  const text = elements
    .flatMap(element => (element.kind === 'line' ? [element.text] : []))
    .join('\n');
  return {elements, text, isCut};
}
