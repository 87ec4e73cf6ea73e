import {buildSaveStatements} from '../../src/services/database/entityTables';
import {openMembershipDatabase} from '../../src/services/session/membershipDatabase';
import {saveSession} from '../../src/services/session/sessionStorage';
import type {SyncTable} from '../../src/types/api';
import type {Role} from '../../src/types/entities';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {TestDevice} from './TestDevice';
import {
  buildFacility,
  buildMember,
  CUSTOMER_ID,
  FACILITY_ID,
  MEMBER_ID,
  type SyncedRows,
} from './entityBuilders';

/** Returns an offline platform on which a member has signed in and synced `rows`. */
export async function createSignedInPlatform(
  rows: SyncedRows = {},
  role: Role = 'owner',
) {
  const platform = createFakePlatform();
  platform.network.setConnected(false);
  const member = {
    id: MEMBER_ID,
    facilityId: FACILITY_ID,
    facilityName: 'Green Valley Dryers',
    facilityPlace: 'Vandanmedu',
    authUserId: MEMBER_ID,
    name: 'Latha',
    phone: '+919000000101',
    role,
    customerId: role === 'customer' ? CUSTOMER_ID : null,
    active: true,
  };
  const allRows = {
    facilities: [buildFacility()],
    members: [buildMember({id: MEMBER_ID, role})],
    ...rows,
  };

  const {database} = await openMembershipDatabase(platform, member);
  await database.runBatch(async () => [
    ...Object.entries(allRows).flatMap(([table, entities]) =>
      buildSaveStatements(table as SyncTable, entities),
    ),
    {
      sql: 'UPDATE syncMetadata SET lastSyncedAt = ?, availableChannels = ?',
      parameters: [Date.now(), '["push","whatsapp","sms"]'],
    },
  ]);
  await database.close();
  await saveSession(platform, {
    serverUrl: platform.defaultServerUrl,
    token: 'token',
    member,
    memberships: [member],
    deviceSuffix: 'B',
  });
  return platform;
}

export async function openOfflineDevice(rows: SyncedRows = {}) {
  const device = new TestDevice(await createSignedInPlatform(rows));
  await device.sessionManager.restoreSession();
  return device;
}
