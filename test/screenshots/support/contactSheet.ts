import type {Browser} from '@playwright/test';

export interface Capture {
  variantName: string;
  image: Buffer;
}

const STYLE = `
  body { width: max-content; margin: 0; padding: 6px; background: #b9bfca; font: 16px sans-serif; }
  div { display: flex; }
  figure { margin: 6px; }
  img { display: block; margin-top: 4px; border-radius: 12px; }
`;

function renderCapture({variantName, image}: Capture): string {
  return `<figure>${variantName}<img src="data:image/png;base64,${image.toString('base64')}"></figure>`;
}

export async function writeContactSheet(
  browser: Browser,
  captureRows: Capture[][],
  outputPath: string,
): Promise<void> {
  const body = captureRows
    .map(row => `<div>${row.map(renderCapture).join('')}</div>`)
    .join('');
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLE}</style>${body}`);
  await page.locator('body').screenshot({path: outputPath});
  await page.close();
}
