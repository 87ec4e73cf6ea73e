import type {Language} from '../types/entities';

export const LANGUAGES = ['en', 'ml', 'ta'] as const satisfies Language[];

/** Each language's name in its own script. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  en: 'English',
  ml: 'മലയാളം',
  ta: 'தமிழ்',
};

export const LANGUAGE_CHOICES = LANGUAGES.map(value => ({
  value,
  label: LANGUAGE_NAMES[value],
}));
