import {randomUUID} from 'node:crypto';
import {
  findEntity,
  selectEntities,
} from '../../src/services/database/entityTables';
import {IS_UNSYNCED, selectItems} from '../../src/services/outbox/outboxTable';
import {listLotPhotos} from '../../src/services/photos/photoQueries';
import {addPhoto} from '../../src/services/photos/photoRepository';
import {createCustomer} from '../../src/services/repositories/customerRepository';
import {recordPayment} from '../../src/services/repositories/ledgerRepository';
import {createLot} from '../../src/services/repositories/lotRepository';
import {advanceLots} from '../../src/services/repositories/stageEventRepository';
import {SessionManager} from '../../src/services/session/SessionManager';
import {runPostSyncTasks} from '../../src/services/session/postSyncTasks';
import type {SyncTable} from '../../src/types/api';
import type {Stage} from '../../src/types/entities';
import {
  createFakePlatform,
  type FakePlatform,
} from '../fakes/createFakePlatform';
import {SAMPLE_PHOTO_URI} from '../fakes/samplePhoto';
import {generatePhone} from './TestFacility';
import {signInWithCode} from './devServer';

/** The app's real services on a fake platform. It has no sync triggers: a test syncs it. */
export class TestDevice {
  readonly platform: FakePlatform;
  sessionManager: SessionManager;

  constructor(platform: FakePlatform) {
    this.platform = platform;
    this.sessionManager = new SessionManager(platform);
  }

  get sessionState() {
    return this.sessionManager.state.getState();
  }

  get workspace() {
    if (this.sessionState.status !== 'signedIn') {
      throw new Error(`Session status is ${this.sessionState.status}`);
    }
    return this.sessionState.workspace;
  }

  async signIn(phone: string) {
    await signInWithCode(this.sessionManager, phone);
    await this.runSync();
  }

  /** Starts the app again on the same storage, as after a kill. */
  async restartApp() {
    this.platform.sqlite.restartProcess();
    this.sessionManager = new SessionManager(this.platform);
    await this.sessionManager.restoreSession();
  }

  setConnected(isConnected: boolean) {
    this.platform.network.setConnected(isConnected);
  }

  /** Connects and syncs, and throws if the run fails. */
  async runSync() {
    const {sync} = this.workspace;
    this.setConnected(true);
    if (!(await sync.requestSync())) {
      throw new Error(`Sync failed: ${sync.state.getState().errorCode}`);
    }
  }

  /** Syncs, then uploads photos, prunes their files and displays pushes, as the app does. */
  async runSyncAndTasks() {
    await this.runSync();
    await runPostSyncTasks(this.workspace);
  }

  listRows<Table extends SyncTable>(table: Table) {
    return selectEntities(
      this.workspace.database,
      table,
      `SELECT * FROM ${table} ORDER BY changeSequence IS NULL, changeSequence, id`,
    );
  }

  findRow<Table extends SyncTable>(table: Table, id: string) {
    return findEntity(this.workspace.database, table, id);
  }

  listUnsyncedItems() {
    return selectItems(this.workspace.database, IS_UNSYNCED);
  }

  async listAmounts() {
    return (await this.listRows('ledgerEntries')).map(
      entry => entry.amountMinor,
    );
  }

  async addCustomer(name = 'Ravi T.') {
    const customerId = randomUUID();
    await createCustomer(this.workspace, customerId, {
      name,
      phone: generatePhone(),
      preferredChannel: 'sms',
      language: 'en',
      notes: null,
      rateMinor: null,
    });
    return customerId;
  }

  takeInLot(customerId: string, lotId: string = randomUUID()) {
    return createLot(this.workspace, lotId, {
      customerId,
      rawGrams: 250_000,
      bagCount: null,
      gradeNote: null,
    });
  }

  advanceLot(lotId: string, stage: Stage, weightGrams: number | null = null) {
    return advanceLots(this.workspace, [
      {eventId: randomUUID(), lotId, stage, weightGrams},
    ]);
  }

  async addPhoto(lotId: string, uri = SAMPLE_PHOTO_URI) {
    const id: string = randomUUID();
    await addPhoto(this.workspace, lotId, {id, uri});
    return id;
  }

  listPhotos(lotId: string) {
    return listLotPhotos(this.workspace.database, lotId);
  }

  async takePayment(
    customerId: string,
    amountMinor: number,
    entryId: string = randomUUID(),
  ) {
    await recordPayment(this.workspace, {
      entryId,
      customerId,
      amountMinor,
      method: 'cash',
      note: null,
      at: Date.now(),
    });
    return entryId;
  }
}

/** Returns a new device that has signed in as `phone` and finished its first sync. */
export async function openDevice(serverUrl: string, phone: string) {
  const device = new TestDevice(
    createFakePlatform({defaultServerUrl: serverUrl}),
  );
  await device.signIn(phone);
  return device;
}
