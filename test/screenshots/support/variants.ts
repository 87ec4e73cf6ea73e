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

const ALL_VARIANTS: Variant[] = VIEWPORTS.flatMap(viewport =>
  TEXT_PERCENTS.flatMap(textPercent =>
    THEMES.flatMap(theme =>
      LANGUAGES.map(language => ({viewport, textPercent, theme, language})),
    ),
  ),
);

// Large text has the least space on the small screen in Tamil, whose words are the widest.
const DEFAULT_VARIANTS = [
  ...ALL_VARIANTS.filter(variant => variant.textPercent === 100),
  parseVariantName('320-light-ta-text130'),
];

function parseVariantName(name: string): Variant {
  const variant = ALL_VARIANTS.find(
    candidate => formatVariantName(candidate) === name.trim(),
  );
  if (!variant) {
    throw new Error(
      `SCREENSHOT_VARIANTS takes names such as 390-light-en or 320-dark-ta-text130, not '${name}'`,
    );
  }
  return variant;
}

/** Returns the variants that `SCREENSHOT_VARIANTS` names, or else the default ones. */
export function listVariants(): Variant[] {
  const names = process.env.SCREENSHOT_VARIANTS;
  return names ? names.split(',').map(parseVariantName) : DEFAULT_VARIANTS;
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

/** Runs in the page. */
async function applyTextVariant({language, textPercent}: Variant) {
  const {preview} = window;

  /** Resolves when no text has moved for three frames. */
  async function waitForStableLayout() {
    let previousLayout = '';
    let stableFrameCount = 0;
    while (stableFrameCount < 3) {
      await new Promise(requestAnimationFrame);
      const layout = JSON.stringify(
        [...document.querySelectorAll('[dir="auto"]')].map(element =>
          element.getBoundingClientRect(),
        ),
      );
      stableFrameCount = layout === previousLayout ? stableFrameCount + 1 : 0;
      previousLayout = layout;
    }
  }

  /** A toast, a warning or a field error holds text in the language in which it appeared. */
  function retranslateMessages() {
    const selector = '[role="status"], [role="alert"], [role="dialog"]';
    for (const message of document.querySelectorAll(selector)) {
      const walker = document.createTreeWalker(message, NodeFilter.SHOW_TEXT);
      while (walker.nextNode()) {
        const node = walker.currentNode as Text;
        node.data = preview.retranslateText(node.data);
      }
    }
  }

  preview.setWindowFontScale(textPercent / 100);
  await preview.setLanguage(language);
  // The first frame delivers the resize and media events; the second has React's update.
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
  retranslateMessages();
  preview.scaleMountedText(textPercent / 100);
  await waitForStableLayout();
}

export async function applyVariant(
  page: Page,
  variant: Variant,
): Promise<void> {
  await page.setViewportSize(variant.viewport);
  await page.emulateMedia({colorScheme: variant.theme});
  await page.evaluate(applyTextVariant, variant);
}
