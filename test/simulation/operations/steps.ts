// What can happen at one step of a schedule.
import {setGatewayModes} from '../../support/devServer';
import {clock} from '../globals';
import {MEMBER_OPERATIONS} from './members';
import {requireApplicable, type Operation} from './operation';
import {runRandomWrite} from './writes';

const PURGE_DELAY_MS = 31 * 24 * 3_600_000;
/** About the number of database calls in a write and its sync. */
const MAX_KILL_CALL_NUMBER = 60;

function canWrite(device): boolean {
  return device.profile !== null && device.user.role !== 'customer';
}

async function saveWrite(device) {
  requireApplicable(canWrite(device));
  await runRandomWrite(device);
}

async function syncDevice(device) {
  requireApplicable(device.isOnline);
  await device.attemptSync();
}

function toggleConnection(device, {history}) {
  if (device.isOnline) {
    history.countEvent('faults', 'offlinePeriod');
  }
  device.setConnected(!device.isOnline);
}

async function workWithStorageFault(device, {random}) {
  device.hasStorageFault = true;
  await device.runAction(async () => {
    if (canWrite(device) && random.drawBoolean(30)) {
      await runRandomWrite(device);
    }
    await device.attemptSync();
  });
  device.hasStorageFault = false;
}

async function killApp(device, world) {
  requireApplicable(device.isOnline);
  const {sqlite} = device.platform;
  const callNumber = world.random.drawInteger(
    1,
    world.random.drawInteger(1, MAX_KILL_CALL_NUMBER),
  );
  const failingCallCount = sqlite.callCount + callNumber;
  sqlite.failFromCall(callNumber);
  await workWithStorageFault(device, world);
  world.history.countEvent(
    'faults',
    sqlite.callCount >= failingCallCount ? 'killDuringWork' : 'killWhenIdle',
  );
  await device.restartApp();
}

async function fillDisk(device, world) {
  world.history.countEvent('faults', 'fullDisk');
  device.platform.sqlite.isDiskFull = true;
  await workWithStorageFault(device, world);
  device.platform.sqlite.isDiskFull = false;
  await device.sessionManager.restoreSession();
}

async function expireToken(device, {server, history}) {
  history.countEvent('faults', 'expiredToken');
  await server.runCommand(`expire-sessions/${device.platform.device.deviceId}`);
}

function changeClock(device, world) {
  requireApplicable(world.hasChangingClocks);
  device.clockErrorMs = world.drawClockError();
}

async function purgeDeletedRows(_device, {server}) {
  clock.time += PURGE_DELAY_MS;
  await server.runCommand('purge-rows');
}

async function deliverMessages(_device, {server, random}) {
  const mode = random.pickItem(['normal', 'refuse']);
  const setMode = newMode =>
    setGatewayModes(server.process.url, {sms: newMode, whatsapp: newMode});
  await setMode(mode);
  // A message fails at its third refusal, and each retry has a delay.
  for (let index = 0; index < (mode === 'refuse' ? 3 : 1); index++) {
    clock.time += 60_000;
    await server.runCommand('deliver-messages');
  }
  await setMode('normal');
}

export const STEP_OPERATIONS: Operation[] = [
  {run: saveWrite, weight: 120},
  {run: syncDevice, weight: 70},
  {run: toggleConnection, weight: 10},
  {run: killApp, weight: 12},
  {run: fillDisk, weight: 2},
  {run: expireToken, weight: 2},
  {run: changeClock, weight: 8},
  {run: purgeDeletedRows, weight: 3},
  {run: deliverMessages, weight: 2},
  ...MEMBER_OPERATIONS,
];
