import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {updateLot} from '../../src/services/repositories/lotRepository';
import {openDevice} from '../support/TestDevice';
import {createFacility} from '../support/TestFacility';
import {listGatewayMessages} from '../support/devServer';
import {startServer} from '../support/serverProcess';
import {waitUntil} from '../support/waitUntil';
import {createBackup, restoreBackup} from './support/backup';

const SET_UP_TIMEOUT_MS = 300_000;
const SYNC_ORDERS = [
  'owner, firstStaff, secondStaff',
  'owner, secondStaff, firstStaff',
  'firstStaff, owner, secondStaff',
  'firstStaff, secondStaff, owner',
  'secondStaff, owner, firstStaff',
  'secondStaff, firstStaff, owner',
];

// One restore serves all orders, each of which has its own facility.
const scenarios = new Map();
let server;
let backupDirectory;

async function createScenarioBeforeBackup() {
  const facility = await createFacility(server.url);
  await facility.updateSettings({staffCanTakePayments: true});
  const oldLot = await facility.addLot();
  const devices = {
    owner: await openDevice(server.url, facility.owner.phone),
    firstStaff: await openDevice(server.url, (await facility.addStaff()).phone),
    secondStaff: await openDevice(
      server.url,
      (await facility.addStaff()).phone,
    ),
  };
  await devices.owner.addPhoto(oldLot.id);
  await devices.owner.runSyncAndTasks();
  // Only the backup has this photo now.
  devices.owner.platform.photoFiles.files.clear();
  return {devices, oldLot, ownerPhone: facility.owner.phone};
}

async function saveAndSync(device, saveWork) {
  await device.runSync();
  const result = await saveWork(device);
  await device.runSyncAndTasks();
  return result;
}

/** Each device's work depends on another device's. */
async function workAfterBackup({
  devices: {owner, firstStaff, secondStaff},
  oldLot,
}) {
  const customerId = await saveAndSync(owner, device =>
    device.addCustomer('സാജു മാത്യു'),
  );
  const lot = await saveAndSync(firstStaff, device =>
    device.takeInLot(customerId),
  );
  await saveAndSync(secondStaff, async device => {
    await device.advanceLot(lot.id, 'drying');
    await device.advanceLot(oldLot.id, 'drying');
    await device.addPhoto(lot.id);
    await device.takePayment(customerId, 60_000);
    device.setConnected(false);
    await device.takeInLot(customerId);
  });
  await saveAndSync(firstStaff, device =>
    device.advanceLot(lot.id, 'dried', 52_000),
  );
  await saveAndSync(owner, async device => {
    await updateLot(device.workspace, lot.id, {rawGrams: 205_000});
    await device.advanceLot(lot.id, 'ready');
  });
  return lot;
}

/** Reads what a restore must bring back of the customer's records. */
async function readRecords(device, customerId) {
  const selectRows = sql =>
    device.workspace.database.selectRows(sql, [customerId]);
  const isOfCustomer = 'lotId IN (SELECT id FROM lots WHERE customerId = ?)';
  return {
    customers: await selectRows(
      'SELECT name, phone FROM customers WHERE id = ?',
    ),
    lots: await selectRows(
      `SELECT id, code, alternateCode, stage, rawGrams, dryGrams, chargeMinor, createdBy, createdAt
       FROM lots WHERE customerId = ? ORDER BY id`,
    ),
    events: await selectRows(
      `SELECT id, stage, weightGrams, at, byMemberId FROM stageEvents WHERE ${isOfCustomer} ORDER BY id`,
    ),
    photos: await selectRows(
      `SELECT id, remoteId, takenAt FROM photos WHERE ${isOfCustomer}`,
    ),
    payments: await selectRows(
      "SELECT id, amountMinor, at, byMemberId FROM ledgerEntries WHERE customerId = ? AND kind = 'payment'",
    ),
    balances: await selectRows(
      'SELECT SUM(amountMinor) AS balanceMinor FROM ledgerEntries WHERE customerId = ?',
    ),
  };
}

async function signInAgain(device) {
  const {phone} = device.workspace.session.member;
  await device.workspace.sync.requestSync();
  await waitUntil(() =>
    expect(device.sessionState).toMatchObject({endReason: 'session_expired'}),
  );
  await device.signIn(phone);
}

beforeAll(async () => {
  backupDirectory = await mkdtemp(join(tmpdir(), 'elakka-backup-'));
  server = await startServer();
  for (const syncOrder of SYNC_ORDERS) {
    scenarios.set(syncOrder, await createScenarioBeforeBackup());
  }
  await createBackup(server, backupDirectory);
  for (const scenario of scenarios.values()) {
    const {owner} = scenario.devices;
    scenario.lot = await workAfterBackup(scenario);
    scenario.expectedRecords = await readRecords(
      owner,
      scenario.lot.customerId,
    );
    // The server never receives this event before the restore.
    await owner.advanceLot(scenario.oldLot.id, 'dried', 50_000);
  }
  await restoreBackup(server, backupDirectory);
}, SET_UP_TIMEOUT_MS);

afterAll(async () => {
  await rm(backupDirectory, {recursive: true});
  await server?.stop();
});

describe.each(SYNC_ORDERS)('after a restore and syncs by %s', syncOrder => {
  let scenario;
  let newDevice;

  beforeAll(async () => {
    scenario = scenarios.get(syncOrder);
    const devices = syncOrder.split(', ').map(name => scenario.devices[name]);
    for (const device of devices) {
      await signInAgain(device);
    }
    // Blocked work goes through at a later sync, and the user retries nothing.
    await waitUntil(async () => {
      const unsyncedItems = [];
      for (const device of devices) {
        await device.runSyncAndTasks();
        unsyncedItems.push(...(await device.listUnsyncedItems()));
      }
      expect(unsyncedItems).toEqual([]);
    });
    newDevice = await openDevice(server.url, scenario.ownerPhone);
  });

  test('the later lots, codes, events, payments and photos are back', async () => {
    expect(await readRecords(newDevice, scenario.lot.customerId)).toEqual({
      ...scenario.expectedRecords,
      balances: [{balanceMinor: 22_000}],
    });
  });

  test('the photos from before and after the backup download', async () => {
    const photos = await newDevice.listRows('photos');

    const uris = await Promise.all(
      photos.map(photo => newDevice.workspace.photoCache.loadPhotoUri(photo)),
    );

    expect(uris).toEqual(Array(2).fill(expect.stringContaining('image/jpeg')));
  });

  test('only the stage change that the server never had sends a message', async () => {
    await waitUntil(async () => {
      await newDevice.runSync();
      const logs = await newDevice.listRows('notificationLogs');
      expect(logs.filter(log => log.status === 'queued')).toEqual([]);
    });

    const phones = (await newDevice.listRows('customers')).map(
      customer => customer.phone,
    );
    const messages = await listGatewayMessages(server.url);
    expect(
      messages.filter(message => phones.includes(message.to)),
    ).toMatchObject([{text: expect.stringContaining('50 kg')}]);
  });
});
