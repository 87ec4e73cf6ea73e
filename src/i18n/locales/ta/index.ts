import type {Locale} from '../../types';

export const ta: Partial<Locale> = {};
