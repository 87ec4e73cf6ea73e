import type {Channel, Facility, Member} from '../../types/entities';
import type {Membership} from '../../types/session';
import type {SqlReader} from '../database/Database';
import {findEntity} from '../database/entityTables';
import {getSyncMetadata} from '../database/syncMetadata';

/** The few rows that almost every screen needs. */
export interface FacilityProfile {
  facility: Facility;
  /** The signed-in member, with any name or role that an owner has set since sign-in. */
  member: Membership;
  /** The channels for which the server has a gateway. */
  availableChannels: Channel[];
}

/** Returns null until the first sync is complete. */
export async function loadFacilityProfile(
  reader: SqlReader,
  membership: Membership,
): Promise<FacilityProfile | null> {
  const {lastSyncedAt, availableChannels} = await getSyncMetadata(reader);
  const facility = await findEntity(
    reader,
    'facilities',
    membership.facilityId,
  );
  if (lastSyncedAt === null || !facility) {
    return null;
  }
  const {name, role}: Pick<Member, 'name' | 'role'> =
    (await findEntity(reader, 'members', membership.id)) ?? membership;
  return {facility, member: {...membership, name, role}, availableChannels};
}
