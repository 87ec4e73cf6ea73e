import type {Grams} from '../types/entities';
import {calculateRatio} from './lotRules';
import {parseWeight} from './numberParsing';
import {validateWeights, type LotWeights, type WeightWarning} from './weights';

export interface WeightPreview {
  weightGrams: Grams;
  ratioHundredths: number;
  warning: WeightWarning | null;
}

/** Returns what saving `weightText` would give, or null if it would be refused. */
export function previewWeight(
  weightText: string,
  {rawGrams, stage}: Omit<LotWeights, 'weightGrams'>,
): WeightPreview | null {
  const weightGrams = parseWeight(weightText).value;
  if (weightGrams === undefined) {
    return null;
  }
  const {error, warning} = validateWeights({rawGrams, weightGrams, stage});
  return error
    ? null
    : {
        weightGrams,
        ratioHundredths: calculateRatio(rawGrams, weightGrams),
        warning,
      };
}
