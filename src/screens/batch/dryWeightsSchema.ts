import {z} from 'zod/v3';
import {createLoggedWeightField} from '../../domain/fieldSchemas';
import type {Grams, Lot} from '../../types/entities';

/** Both are keyed by lot id. */
export type DryWeightTexts = Record<string, string>;
export type DryWeights = Record<string, Grams>;

export function createDryWeightsSchema(lots: Lot[]) {
  return z.object(
    Object.fromEntries(
      lots.map(({id, rawGrams}) => [
        id,
        createLoggedWeightField({rawGrams, stage: 'dried'}),
      ]),
    ),
  );
}
