import {createHash} from 'node:crypto';
import {updateFacility} from '../../src/services/repositories/facilityRepository';
import type {SqliteEngine} from '../fakes/FakeSqliteDriver';
import {readLatestOtpCode} from '../support/devServer';
import type {ServerProcess} from '../support/serverProcess';
import type {Coverage} from './History';
import type {SimulatedDevice, User} from './SimulatedDevice';
import {FULL_PAGE_SIZE} from './SimulatedServer';
import {World} from './World';
import {clock, resetGlobals} from './globals';
import {checkFinalInvariants} from './invariants';
import {checkOutboxes} from './invariants/devices';
import {checkProvisionalCharges} from './invariants/lots';
import {createCustomer} from './operations/customers';
import {createLot} from './operations/lots';
import {inviteMissingMembers} from './operations/members';
import {runRandomOperation} from './operations/operation';
import {
  discardItem,
  listItemsWithErrors,
  retryAllItems,
} from './operations/outbox';
import {advanceLot} from './operations/stages';
import {STEP_OPERATIONS} from './operations/steps';

const STEP_COUNT = 70;
const PAGE_SIZES = [2, 5, 10, 20, FULL_PAGE_SIZE, FULL_PAGE_SIZE];
const MAX_STEP_INTERVAL_MS = 600_000;
/** A few lots in different stages, so that the devices' writes conflict from the first step. */
const INITIAL_WRITES = [
  createCustomer,
  createLot,
  createLot,
  advanceLot,
  advanceLot,
];

export interface SeedResult {
  seed: number;
  violations: string[];
  coverage: Coverage;
  trace: string[];
}

async function createFacility({sessionManager, user, world}: SimulatedDevice) {
  const {phone} = user;
  await sessionManager.restoreSession();
  await sessionManager.requestCode(phone);
  const otpCode = await readLatestOtpCode(world.server.process.url, phone);
  await sessionManager.verifyCode({phone, otpCode, isNewOwner: true});
  await sessionManager.createFacility({
    name: 'Green Valley Dryers',
    place: 'Vandanmedu',
    ratePerKg: '4.00',
    currency: 'INR',
  });
}

async function setUpWorld(world: World): Promise<void> {
  const {random} = world;
  const owner: User = {phone: world.generatePhone(), role: 'owner'};
  const ownerDevice = world.addDevice('owner1', owner);
  if (random.drawBoolean()) {
    world.addDevice('owner2', owner);
  }
  world.addDevice('staff1', {phone: world.generatePhone(), role: 'staff'});
  world.addDevice('staff2', {phone: world.generatePhone(), role: 'staff'});
  world.addDevice('customer', {phone: world.customerPhone, role: 'customer'});

  await world.server.runCommand('delete-all-rows');
  await ownerDevice.runAction(async () => {
    await createFacility(ownerDevice);
    await ownerDevice.attemptSync();
    await inviteMissingMembers(ownerDevice, world);
    ownerDevice.setConnected(false);
    await updateFacility(ownerDevice.workspace, {
      staffCanTakePayments: true,
    });
    await createCustomer(ownerDevice, world, {
      phone: world.customerPhone,
      preferredChannel: 'sms',
    });
    for (const saveWrite of INITIAL_WRITES) {
      clock.time += 1000;
      await saveWrite(ownerDevice, world);
    }
    ownerDevice.setConnected(true);
  });
  await syncAllDevices(world);
  if (random.drawBoolean(35)) {
    // The staff have not heard of this, so their first payments are held.
    await ownerDevice.runAction(async () => {
      await updateFacility(ownerDevice.workspace, {
        staffCanTakePayments: false,
      });
      await ownerDevice.attemptSync();
    });
  }
}

async function runSchedule(world: World): Promise<void> {
  const {random, history, server} = world;
  world.isSettling = false;
  for (
    let index = 0;
    index < STEP_COUNT && history.violations.length === 0;
    index++
  ) {
    clock.time += random.drawInteger(1000, MAX_STEP_INTERVAL_MS);
    server.pageSize = random.pickItem(PAGE_SIZES);
    const device = random.pickItem(world.devices);
    await device.runAction(() => runRandomOperation(device, STEP_OPERATIONS));
    if (device.isSignedIn) {
      await history.checkInvariant('a device shows each charge once', () =>
        checkProvisionalCharges(device),
      );
    }
  }
  world.isSettling = true;
  server.pageSize = FULL_PAGE_SIZE;
}

function syncDevice(device: SimulatedDevice): Promise<void> {
  // The server refuses a sign-in in the same millisecond as a removal.
  clock.time += 1000;
  // The first attempt can find that the session has ended.
  return device.runAction(
    async () => (await device.attemptSync()) || device.attemptSync(),
  );
}

async function syncAllDevices({devices}: World): Promise<void> {
  for (const device of devices) {
    await syncDevice(device);
  }
}

/** Retries failed items and syncs until the server applies no further item. */
async function settleDevices(world: World): Promise<void> {
  const {devices, history} = world;
  const [ownerDevice] = devices;
  devices.forEach(device => device.setConnected(true));
  await syncDevice(ownerDevice);
  await ownerDevice.runAction(() => inviteMissingMembers(ownerDevice, world));
  await syncAllDevices(world);

  let previousWriteCount;
  do {
    previousWriteCount = history.appliedItems.size + history.uploadCount;
    for (const device of devices.filter(({isSignedIn}) => isSignedIn)) {
      await retryAllItems(device);
    }
    await syncAllDevices(world);
  } while (
    history.appliedItems.size + history.uploadCount >
    previousWriteCount
  );
}

async function discardFailedItems({devices}: World): Promise<void> {
  for (const device of devices.filter(({isSignedIn}) => isSignedIn)) {
    for (const item of await listItemsWithErrors(device)) {
      await discardItem(device, item);
    }
  }
}

export async function runSeed(
  seed: number,
  serverProcess: ServerProcess,
  sqliteEngine: SqliteEngine,
): Promise<SeedResult> {
  resetGlobals(seed);
  const world = new World(seed, serverProcess, sqliteEngine);
  const {history} = world;
  // Background services report their failures with `console.warn`.
  console.warn = (_message, error) => world.activeDevice.recordError(error);

  await history.checkInvariant('the run completes', async () => {
    await setUpWorld(world);
    await runSchedule(world);
    await settleDevices(world);
    await history.checkInvariant('no item is stuck without a reason', () =>
      checkOutboxes(world),
    );
    await discardFailedItems(world);
    const serverRows = await world.server.dumpRows();
    await checkFinalInvariants(world, serverRows);
    const digest = createHash('sha256')
      .update(JSON.stringify(serverRows))
      .digest('hex');
    history.trace.push(`SHA-256 of the server's rows: ${digest}`);
  });
  for (const device of world.devices) {
    await device.releaseMemory();
  }
  const {violations, coverage, trace} = history;
  return {seed, violations, coverage, trace};
}
