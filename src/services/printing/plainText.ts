import type {Block, PrintDocument} from './documents/blocks';

function renderBlockLines(block: Block): string[] {
  switch (block.kind) {
    case 'text':
      return [block.text];
    case 'row':
      return [block.label ? `${block.label}: ${block.value}` : block.value];
    case 'divider':
      return [''];
    case 'qrCode':
      return [];
  }
}

/** Renders for a messaging app: any script, and no columns, since its font is proportional. */
export function renderPlainText(printDocument: PrintDocument): string {
  return printDocument.flatMap(renderBlockLines).join('\n');
}
