/** `tall` is bold at double height; `large` is bold at double width and height. */
export type TextStyle = 'normal' | 'bold' | 'tall' | 'large';

export type Block =
  | {kind: 'text'; text: string; style: TextStyle; isCentered: boolean}
  | {kind: 'row'; label: string; value: string; style: TextStyle}
  /** A secondary line under a row. Either text may be empty. */
  | {kind: 'detail'; leftText: string; rightText: string}
  | {kind: 'divider'}
  | {kind: 'qrCode'; content: string};

/** A document's content, independent of the paper width and the output format. */
export type PrintDocument = Block[];

export const DIVIDER: Block = {kind: 'divider'};

export function createText(text: string, style: TextStyle = 'normal'): Block {
  return {kind: 'text', text, style, isCentered: false};
}

export function createCenteredText(
  text: string,
  style: TextStyle = 'normal',
): Block {
  return {kind: 'text', text, style, isCentered: true};
}

export function createRow(
  label: string,
  value: string,
  style: TextStyle = 'normal',
): Block {
  return {kind: 'row', label, value, style};
}

export function createDetail(leftText: string, rightText: string): Block {
  return {kind: 'detail', leftText, rightText};
}

/** Drops the `false` items, so that a block can be conditional. */
export function collectBlocks(...items: (Block | false)[]): Block[] {
  return items.filter(item => item !== false);
}
