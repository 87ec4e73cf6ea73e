import {encodeAmount} from '../../domain/decimal';
import type {Channel, Facility, NotifyingStage} from '../../types/entities';
import {mapOptional} from '../../utils/objects';
import type {Workspace} from '../session/workspace';
import {requireEntity} from './requireEntity';
import {getWriteTime} from './writeTime';

export type FacilityFields = Omit<
  Facility,
  'id' | 'changeSequence' | 'createdAt' | 'updatedAt'
>;

function saveFacilityChanges(
  {outbox, session}: Workspace,
  getChanges: (facility: Facility) => Partial<FacilityFields>,
): Promise<void> {
  return outbox.saveMutations(async transaction => {
    const facility = await requireEntity(
      transaction,
      'facilities',
      session.member.facilityId,
    );
    const changes = getChanges(facility);
    if (Object.keys(changes).length === 0) {
      return [];
    }
    const {rateMinor, ...fields} = changes;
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

/** `changes` must hold only the fields that the user changed. */
export function updateFacility(
  workspace: Workspace,
  changes: Partial<FacilityFields>,
): Promise<void> {
  return saveFacilityChanges(workspace, () => changes);
}

/** Reads the other channels inside the transaction, so that two quick toggles both hold. */
export function setChannelEnabled(
  workspace: Workspace,
  {channel, isEnabled}: {channel: Channel; isEnabled: boolean},
): Promise<void> {
  return saveFacilityChanges(workspace, ({channels}) => ({
    channels: {...channels, [channel]: isEnabled},
  }));
}

/** A null `template` selects the default. */
export function setTemplate(
  workspace: Workspace,
  {stage, template}: {stage: NotifyingStage; template: string | null},
): Promise<void> {
  return saveFacilityChanges(workspace, ({templates}) => {
    const {[stage]: currentTemplate = null, ...otherTemplates} = templates;
    if (template === currentTemplate) {
      return {};
    }
    return {
      templates:
        template === null ? otherTemplates : {...templates, [stage]: template},
    };
  });
}
