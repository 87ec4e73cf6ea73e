import type {Page, ViewportSize} from '@playwright/test';
import type {Language} from '../../../src/types/entities';

export interface Variant {
  viewport: ViewportSize;
  textPercent: number;
  theme: 'light' | 'dark';
  language: Language;
}

const VIEWPORTS_BY_WIDTH = {
  390: {width: 390, height: 844},
  320: {width: 320, height: 568},
};

/** Reads the comma-separated environment variable `name`. */
function selectValues<const Value>(
  name: string,
  allowedValues: Value[],
  defaultValues = allowedValues,
): Value[] {
  const setting = process.env[name];
  if (!setting) {
    return defaultValues;
  }
  return setting.split(',').map(text => {
    const value = allowedValues.find(
      allowed => String(allowed) === text.trim(),
    );
    if (value === undefined) {
      throw new Error(
        `${name} accepts ${allowedValues.join(', ')}, not '${text}'`,
      );
    }
    return value;
  });
}

/** Returns the selected variants, with one row for each size. */
export function listVariantRows(): Variant[][] {
  const widths = selectValues('SCREENSHOT_WIDTHS', [390, 320]);
  const textPercents = selectValues(
    'SCREENSHOT_TEXT_PERCENTS',
    [100, 130],
    [100],
  );
  const themes = selectValues('SCREENSHOT_THEMES', ['light', 'dark']);
  const languages = selectValues('SCREENSHOT_LANGUAGES', ['en', 'ml', 'ta']);
  const sizes = widths.flatMap(width =>
    textPercents.map(textPercent => ({
      viewport: VIEWPORTS_BY_WIDTH[width],
      textPercent,
    })),
  );
  return sizes.map(size =>
    themes.flatMap(theme =>
      languages.map(language => ({...size, theme, language})),
    ),
  );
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
