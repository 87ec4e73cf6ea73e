// Equal to the limits in `server/app/core/field_types.py`.
import type {Grams, MinorUnits} from '../types/entities';

export const MAX_WEIGHT_GRAMS: Grams = 5_000_000;
export const MAX_RATE_MINOR: MinorUnits = 1_000_000;
export const MAX_AMOUNT_MINOR: MinorUnits = 9_999_999_999;
export const MAX_BAG_COUNT = 999;

// Lengths are counted in code points, after NFC normalization and trimming.
export const MAX_LABEL_LENGTH = 20;
export const MAX_NAME_LENGTH = 80;
export const MAX_SHORT_TEXT_LENGTH = 200;
export const MAX_LONG_TEXT_LENGTH = 500;
