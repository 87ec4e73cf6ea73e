import type {Grams, Lot, Stage} from '../types/entities';
import {divideHalfUp} from './decimal';
import {calculateRatio} from './lotRules';
import {DRY_STAGES} from './stages';

const MAX_USUAL_RATIO = 10;
const MIN_USUAL_DRY_RATIO = 3;

/** Identifies an unusual weight, which the user may save after confirming it. */
export type WeightWarning = 'weightUnusuallyLow' | 'weightUnusuallyHigh';

export interface LotWeights {
  rawGrams: Grams;
  /** The weight being recorded or, when the raw weight is edited, the lot's dry weight. */
  weightGrams: Grams | null;
  /** The stage in which `weightGrams` is measured. */
  stage: Stage;
}

export interface WeightValidation {
  error: 'weightAboveRaw' | null;
  warning: WeightWarning | null;
}

/** Compares a weight with the raw weight, for Advance stage, Log weight and Edit. */
export function validateWeights({
  rawGrams,
  weightGrams,
  stage,
}: LotWeights): WeightValidation {
  if (weightGrams === null) {
    return {error: null, warning: null};
  }
  if (weightGrams > rawGrams) {
    return {error: 'weightAboveRaw', warning: null};
  }
  if (weightGrams * MAX_USUAL_RATIO < rawGrams) {
    return {error: null, warning: 'weightUnusuallyLow'};
  }
  const isUnusuallyHigh =
    DRY_STAGES.includes(stage) && weightGrams * MIN_USUAL_DRY_RATIO > rawGrams;
  return {error: null, warning: isUnusuallyHigh ? 'weightUnusuallyHigh' : null};
}

/** Returns dry ÷ raw × 100 to one decimal: 250 kg and 52 kg give 20.8. */
export function calculateYieldPercent(
  rawGrams: Grams,
  dryGrams: Grams | null,
): number | null {
  return dryGrams ? divideHalfUp(dryGrams * 1000, rawGrams) / 10 : null;
}

/** Returns the ratio, in hundredths, of several dried lots' totals. Null without such a lot. */
export function calculateAverageRatio(
  totalRawGrams: Grams,
  totalDryGrams: Grams,
): number | null {
  return totalDryGrams > 0
    ? calculateRatio(totalRawGrams, totalDryGrams)
    : null;
}

/** A lot without a dry weight adds nothing to `dryGrams`. */
export function sumWeights(lots: Pick<Lot, 'rawGrams' | 'dryGrams'>[]): {
  rawGrams: Grams;
  dryGrams: Grams;
} {
  return {
    rawGrams: lots.reduce((sum, lot) => sum + lot.rawGrams, 0),
    dryGrams: lots.reduce((sum, lot) => sum + (lot.dryGrams ?? 0), 0),
  };
}
