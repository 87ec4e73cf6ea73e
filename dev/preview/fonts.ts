import '@fontsource/noto-sans-malayalam/malayalam-400.css';
import '@fontsource/noto-sans-malayalam/malayalam-500.css';
import '@fontsource/noto-sans-malayalam/malayalam-700.css';
import '@fontsource/noto-sans-tamil/tamil-400.css';
import '@fontsource/noto-sans-tamil/tamil-500.css';
import '@fontsource/noto-sans-tamil/tamil-700.css';
import '@fontsource/roboto/400.css';
import '@fontsource/roboto/500.css';
import '@fontsource/roboto/700.css';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';

const FONT_WEIGHTS = [400, 500, 700];

// One character of each font subset that the app uses.
const SAMPLE_TEXT = 'a₹അஅ';

/** Loads the fonts before the first render, so that text is measured once, as on a phone. */
export async function loadFonts(): Promise<void> {
  const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
  document.fonts.add(iconFont);
  const {fontFamily} = getComputedStyle(document.body);
  await Promise.all([
    iconFont.load(),
    ...FONT_WEIGHTS.map(weight =>
      document.fonts.load(`${weight} 16px ${fontFamily}`, SAMPLE_TEXT),
    ),
  ]);
}
