import type {Locale} from '../../types';

export const ml: Partial<Locale> = {};
