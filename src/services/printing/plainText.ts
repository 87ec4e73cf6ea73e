import type {Block, PrintDocument} from './documents/blocks';

function renderBlockLines(block: Block): string[] {
  switch (block.kind) {
    case 'text':
      return [block.text];
    case 'row':
      return [`${block.label}: ${block.value}`];
    case 'detail':
      return [
        `  ${[block.leftText, block.rightText].filter(Boolean).join(' · ')}`,
      ];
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
