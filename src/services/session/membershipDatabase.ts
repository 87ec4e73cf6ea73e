import {v5 as createNamedUuid} from 'uuid';
import type {Platform} from '../../types/platform';
import type {Membership} from '../../types/session';
import {Database} from '../database/Database';
import {migrateDatabase} from '../database/migrations';
import {Outbox} from '../outbox/Outbox';
import {countUnsyncedItems} from '../outbox/outboxTable';
import {PhotoDirectory} from '../photos/PhotoDirectory';
import {pruneFiles} from '../photos/pruneFiles';
import {eraseFacilityData} from '../sync/resetLocalData';

/**
 * Names the membership's files. It avoids the member id, which changes if a server restore loses
 * the invite: the person who is invited again must still find their unsynced work.
 */
function getStorageKey({facilityId, phone, customerId}: Membership): string {
  return createNamedUuid(`${phone}/${customerId ?? ''}`, facilityId);
}

function getDatabaseFileName(membership: Membership): string {
  return `elakka-${getStorageKey(membership)}.db`;
}

export function getPhotoDirectory(
  platform: Platform,
  membership: Membership,
): PhotoDirectory {
  return new PhotoDirectory(platform.photoFiles, getStorageKey(membership));
}

export async function openMembershipDatabase(
  platform: Platform,
  membership: Membership,
): Promise<{database: Database; isNew: boolean}> {
  const database = new Database(
    await platform.sqlite.openDatabase(getDatabaseFileName(membership)),
  );
  try {
    return {database, isNew: (await migrateDatabase(database)) === 0};
  } catch (error) {
    await database.close();
    throw error;
  }
}

/** Erases the membership's data from this device, except its unsynced work. */
export async function eraseMembershipData(
  platform: Platform,
  membership: Membership,
): Promise<void> {
  const {database} = await openMembershipDatabase(platform, membership);
  try {
    await pruneFiles(getPhotoDirectory(platform, membership), database, {
      maxByteCount: 0,
    });
    const {pendingCount, failedCount} = await countUnsyncedItems(database);
    if (pendingCount + failedCount > 0) {
      return await eraseFacilityData(new Outbox(database, membership.id));
    }
  } finally {
    await database.close();
  }
  await platform.sqlite.deleteDatabase(getDatabaseFileName(membership));
}
