import {encodeAmount} from '../../domain/decimal';
import type {Facility} from '../../types/entities';
import {mapOptional} from '../../utils/objects';
import type {Workspace} from '../session/workspace';
import {requireEntity} from './requireEntity';
import {getWriteTime} from './writeTime';

export type FacilityFields = Omit<
  Facility,
  'id' | 'changeSequence' | 'createdAt' | 'updatedAt'
>;

/** `changes` must hold only the fields that the user changed. */
export function updateFacility(
  {outbox, session}: Workspace,
  changes: Partial<FacilityFields>,
): Promise<void> {
  const {rateMinor, ...fields} = changes;
  return outbox.saveMutations(async transaction => {
    const facility = await requireEntity(
      transaction,
      'facilities',
      session.member.facilityId,
    );
    if (Object.keys(changes).length === 0) {
      return [];
    }
    const payload = {
      ...fields,
      ratePerKg: mapOptional(rateMinor, encodeAmount),
      updatedAt: getWriteTime(facility.updatedAt),
    };
    return [
      {
        table: 'facilities',
        rowId: facility.id,
        op: 'upsert',
        payload,
        lotId: null,
        customerId: null,
      },
    ];
  });
}
