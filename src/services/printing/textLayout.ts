/** Breaks `text` at spaces, and inside a word only if it is longer than `columnCount`. */
export function wrapText(text: string, columnCount: number): string[] {
  const lines: string[] = [];
  let remainder = text;
  while (remainder.length > columnCount) {
    const spaceIndex = remainder.lastIndexOf(' ', columnCount);
    const breakIndex = spaceIndex > 0 ? spaceIndex : columnCount;
    lines.push(remainder.slice(0, breakIndex));
    remainder = remainder.slice(breakIndex).trimStart();
  }
  return [...lines, remainder];
}

const MIN_LABEL_COLUMN_COUNT = 10;

/**
 * Puts `value` at the right edge of the first line and wraps `label` to its left.
 * A `value` that leaves too few columns for `label` goes on the following lines.
 */
export function layOutRow(
  label: string,
  value: string,
  columnCount: number,
): string[] {
  const labelColumnCount = columnCount - value.length - 1;
  if (labelColumnCount < Math.min(label.length, MIN_LABEL_COLUMN_COUNT)) {
    return [
      ...wrapText(label, columnCount),
      ...wrapText(value, columnCount).map(line => line.padStart(columnCount)),
    ];
  }
  return wrapText(label, labelColumnCount).map((line, index) =>
    index === 0 ? `${line.padEnd(labelColumnCount)} ${value}` : line,
  );
}
