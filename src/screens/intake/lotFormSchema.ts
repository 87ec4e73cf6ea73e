import type {Control} from 'react-hook-form';
import {z} from 'zod/v3';
import {
  bagCountField,
  createRawWeightField,
  customerIdField,
  noteField,
  weightField,
} from '../../domain/fieldSchemas';
import type {LotFields} from '../../services/repositories/lotRepository';
import type {Lot} from '../../types/entities';

export type LotFormControl = Control<
  Record<keyof LotFields, string>,
  unknown,
  LotFields
>;

/** Without `editedLot`, the schema is that of a new lot. */
export function createLotFormSchema(editedLot?: Lot) {
  return z.object({
    customerId: customerIdField,
    rawGrams: editedLot ? createRawWeightField(editedLot) : weightField,
    bagCount: bagCountField,
    gradeNote: noteField,
  });
}
