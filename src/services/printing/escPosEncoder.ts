import {createQrMatrix, QR_QUIET_ZONE_MODULES} from '../../domain/qrCode';
import type {PaperWidthMm} from '../../types/printers';
import type {Block, PrintDocument, TextStyle} from './documents/blocks';
import {
  ALIGN_CENTER,
  CUT_PAPER,
  encodeLine,
  encodeRaster,
  encodeTextStyle,
  FEED_FOUR_LINES,
  LEAVE_CHINESE_MODE,
  RESET,
  SELECT_CODE_PAGE_437,
} from './escPosCommands';
import {toPrintableText} from './printableText';
import {layOutRow, wrapText} from './textLayout';

// An 80 mm printer has 42 or 48 columns. The printer centres every line, and left-aligned lines
// are padded to the column count, so that a 48-column model prints equal margins.
const COLUMN_COUNTS: Record<PaperWidthMm, number> = {58: 32, 80: 42};

const DETAIL_INDENT = '  ';

/** 43 mm with the quiet zone. 58 mm paper has 384 dots. */
const MAX_QR_CODE_DOT_COUNT = 344;

function rasterizeQrCode(content: string): boolean[][] {
  const matrix = createQrMatrix(content);
  const moduleCount = matrix.length + 2 * QR_QUIET_ZONE_MODULES;
  const dotsPerModule = Math.floor(MAX_QR_CODE_DOT_COUNT / moduleCount);
  const moduleIndexes = Array.from(
    {length: moduleCount * dotsPerModule},
    (_, index) => Math.floor(index / dotsPerModule) - QR_QUIET_ZONE_MODULES,
  );
  return moduleIndexes.map(rowIndex =>
    moduleIndexes.map(columnIndex => matrix[rowIndex]?.[columnIndex] ?? false),
  );
}

function getColumnCount(widthMm: PaperWidthMm, style: TextStyle): number {
  return COLUMN_COUNTS[widthMm] / (style === 'large' ? 2 : 1);
}

function encodeLines(lines: string[], style: TextStyle): number[] {
  return [...encodeTextStyle(style), ...lines.flatMap(encodeLine)];
}

function padLines(lines: string[], columnCount: number): string[] {
  return lines.map(line => line.padEnd(columnCount));
}

function encodeRow(
  {label, value, style}: {label: string; value: string; style: TextStyle},
  indent: string,
  widthMm: PaperWidthMm,
): number[] {
  const columnCount = getColumnCount(widthMm, style);
  const lines = layOutRow(
    toPrintableText(label),
    toPrintableText(value),
    columnCount - indent.length,
  ).map(line => indent + line);
  return encodeLines(padLines(lines, columnCount), style);
}

function encodeBlock(block: Block, widthMm: PaperWidthMm): number[] {
  switch (block.kind) {
    case 'text': {
      const columnCount = getColumnCount(widthMm, block.style);
      const lines = wrapText(toPrintableText(block.text), columnCount);
      return encodeLines(
        block.isCentered ? lines : padLines(lines, columnCount),
        block.style,
      );
    }
    case 'row':
      return encodeRow(block, '', widthMm);
    case 'detail':
      return encodeRow(
        {label: block.leftText, value: block.rightText, style: 'normal'},
        DETAIL_INDENT,
        widthMm,
      );
    case 'divider':
      return encodeLines(['-'.repeat(COLUMN_COUNTS[widthMm])], 'normal');
    case 'qrCode':
      return encodeRaster(rasterizeQrCode(block.content));
  }
}

export function encodeEscPos(
  printDocument: PrintDocument,
  widthMm: PaperWidthMm,
): Uint8Array {
  return Uint8Array.from(
    [
      RESET,
      LEAVE_CHINESE_MODE,
      SELECT_CODE_PAGE_437,
      ALIGN_CENTER,
      ...printDocument.map(block => encodeBlock(block, widthMm)),
      FEED_FOUR_LINES,
      CUT_PAPER,
    ].flat(),
  );
}
