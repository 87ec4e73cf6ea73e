import {writeFile} from 'node:fs/promises';
import type {Page} from '@playwright/test';

export interface Capture {
  variantName: string;
  pngBase64: string;
}

/** Runs in the page. Draws one row for each viewport, and returns the PNG in base64. */
async function drawContactSheet(captures: Capture[]): Promise<string> {
  const gap = 10;
  const captionHeight = 28;
  const cells = await Promise.all(
    captures.map(async ({variantName, pngBase64}) => {
      const image = new Image();
      image.src = `data:image/png;base64,${pngBase64}`;
      await image.decode();
      return {variantName, image, x: gap, y: captionHeight};
    }),
  );
  cells.slice(1).forEach((cell, previousIndex) => {
    const {image, x, y} = cells[previousIndex]!;
    const isSameRow = image.width === cell.image.width;
    cell.x = isSameRow ? x + image.width + gap : gap;
    cell.y = isSameRow ? y : y + image.height + captionHeight;
  });

  const canvas = document.createElement('canvas');
  canvas.width = Math.max(...cells.map(({x, image}) => x + image.width)) + gap;
  canvas.height =
    Math.max(...cells.map(({y, image}) => y + image.height)) + gap;
  const context = canvas.getContext('2d')!;
  context.fillStyle = '#b9bfca';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.fillStyle = 'black';
  context.font = '16px Roboto';
  for (const {variantName, image, x, y} of cells) {
    context.fillText(variantName, x, y - 6);
    context.drawImage(image, x, y);
  }
  return canvas.toDataURL().split(',')[1]!;
}

export async function writeContactSheet(
  page: Page,
  captures: Capture[],
  outputPath: string,
): Promise<void> {
  const pngBase64 = await page.evaluate(drawContactSheet, captures);
  await writeFile(outputPath, pngBase64, 'base64');
}
