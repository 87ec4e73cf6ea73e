import {z} from 'zod/v3';
import {LANGUAGES} from '../i18n/languages';
import type {KeyValueStorage} from '../types/platform';

const STORAGE_KEY = 'appearance';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

const appearanceSchema = z.object({
  themePreference: z.enum(THEME_PREFERENCES),
  language: z.enum(LANGUAGES),
});

export type Appearance = z.infer<typeof appearanceSchema>;

export const DEFAULT_APPEARANCE: Appearance = {
  themePreference: 'system',
  language: 'en',
};

/** Resolves to the default if the stored value is missing or unreadable. */
export async function loadAppearance(
  preferences: KeyValueStorage,
): Promise<Appearance> {
  try {
    const json = await preferences.getItem(STORAGE_KEY);
    return json === null
      ? DEFAULT_APPEARANCE
      : appearanceSchema.parse(JSON.parse(json));
  } catch (error) {
    console.warn(`Reading the preference "${STORAGE_KEY}" failed.`, error);
    return DEFAULT_APPEARANCE;
  }
}

/** Never rejects: after a failed write, the choice lasts until the app restarts. */
export async function saveAppearance(
  preferences: KeyValueStorage,
  appearance: Appearance,
): Promise<void> {
  try {
    await preferences.setItem(STORAGE_KEY, JSON.stringify(appearance));
  } catch (error) {
    console.warn(`Writing the preference "${STORAGE_KEY}" failed.`, error);
  }
}
