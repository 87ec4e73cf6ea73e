import type {Page, ViewportSize} from '@playwright/test';
import type {Language} from '../../../src/types/entities';

export interface Variant {
  viewport: ViewportSize;
  textPercent: number;
  theme: 'light' | 'dark';
  language: Language;
}

const VIEWPORTS = [
  {width: 390, height: 844},
  {width: 320, height: 568},
];
const TEXT_PERCENTS = [100, 130];
const THEMES = ['light', 'dark'] as const;
const LANGUAGES = ['en', 'ml', 'ta'] as const;

/** One row for each combination of viewport and text size. */
const VARIANT_ROWS: Variant[][] = VIEWPORTS.flatMap(viewport =>
  TEXT_PERCENTS.map(textPercent =>
    THEMES.flatMap(theme =>
      LANGUAGES.map(language => ({viewport, textPercent, theme, language})),
    ),
  ),
);

function parseVariantName(name: string): Variant {
  const variant = VARIANT_ROWS.flat().find(
    candidate => formatVariantName(candidate) === name.trim(),
  );
  if (!variant) {
    throw new Error(
      `SCREENSHOT_VARIANTS takes names such as 390-light-en or 320-dark-ta-text130, not '${name}'`,
    );
  }
  return variant;
}

/** Returns the variants that `SCREENSHOT_VARIANTS` names as one row, or else every variant. */
export function listVariantRows(): Variant[][] {
  const names = process.env.SCREENSHOT_VARIANTS;
  return names ? [names.split(',').map(parseVariantName)] : VARIANT_ROWS;
}

export function formatVariantName({
  viewport,
  textPercent,
  theme,
  language,
}: Variant): string {
  const textSuffix = textPercent === 100 ? '' : `-text${textPercent}`;
  return `${viewport.width}-${theme}-${language}${textSuffix}`;
}

export async function getCurrentVariant(page: Page): Promise<Variant> {
  const isDark = await page.evaluate(
    () => window.matchMedia('(prefers-color-scheme: dark)').matches,
  );
  return {
    viewport: page.viewportSize()!,
    textPercent: 100,
    theme: isDark ? 'dark' : 'light',
    language: await page.evaluate(() => window.preview.getLanguage()),
  };
}

/**
 * Runs in the page. react-native-web has no font scale, so each text element gets an animation
 * that overrides its size and leaves React's styles unchanged. Icons do not scale on a phone.
 */
function scaleText(textPercent: number): void {
  const id = 'textScale';
  document
    .getAnimations()
    .filter(animation => animation.id === id)
    .forEach(animation => animation.cancel());
  if (textPercent === 100) {
    return;
  }
  const scaleLength = (length: string) =>
    length === 'normal'
      ? length
      : `${(parseFloat(length) * textPercent) / 100}px`;
  // All sizes are read first, because nested text inherits its size.
  const overrides = [...document.querySelectorAll('[class*="css-text"]')]
    .filter(element => !getComputedStyle(element).fontFamily.includes('Icons'))
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {
        element,
        fontSize: scaleLength(fontSize),
        lineHeight: scaleLength(lineHeight),
      };
    });
  for (const {element, ...keyframe} of overrides) {
    element.animate(keyframe, {id, fill: 'forwards'});
  }
}

export async function applyVariant(
  page: Page,
  variant: Variant,
): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({colorScheme: variant.theme});
  await page.evaluate(async language => {
    await window.preview.setLanguage(language);
    // The first frame delivers the resize and media events; the second has React's update.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
  }, variant.language);
  await page.evaluate(scaleText, variant.textPercent);
}
