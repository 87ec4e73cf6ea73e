import {setImmediate as waitForMicrotasks} from 'node:timers/promises';
import {AppError} from '../../src/services/AppError';
import {runPostSyncTasks} from '../../src/services/session/postSyncTasks';
import type {Role} from '../../src/types/entities';
import {FakeNetwork} from '../fakes/FakeNetwork';
import {FakePhotoFiles} from '../fakes/FakePhotoFiles';
import {FakeSqliteDriver} from '../fakes/FakeSqliteDriver';
import {createFakePlatform} from '../fakes/createFakePlatform';
import {TestDevice} from '../support/TestDevice';
import {signInWithCode} from '../support/devServer';
import {FaultyTransport} from './FaultyTransport';
import type {World} from './World';
import {runRandomWrite} from './operations/writes';

/** A person, as the server knows them. A device may not have heard of the latest `role`. */
export interface User {
  phone: string;
  role: Role;
}

export class SimulatedDevice extends TestDevice {
  readonly world: World;
  readonly name: string;
  readonly user: User;
  clockErrorMs = 0;
  isOnline = true;
  /** True while the database is set to fail. Only then may a storage error occur. */
  hasStorageFault = false;
  hasDiscardedItem = false;

  private readonly transport = new FaultyTransport(this);
  private readonly concurrentWrites: Promise<void>[] = [];

  constructor(world: World, name: string, user: User) {
    super(
      createFakePlatform({
        defaultServerUrl: world.server.process.url,
        sqlite: new FakeSqliteDriver(world.sqliteEngine),
      }),
    );
    this.world = world;
    this.name = name;
    this.user = user;
    this.platform.network = new FakeNetwork(this.transport);
    this.platform.network.interceptRequest = this.transport.interceptRequest;
    this.platform.photoFiles = new FakePhotoFiles(this.platform.network);
  }

  get isSignedIn(): boolean {
    return this.sessionState.status === 'signedIn';
  }

  /** Null while the app shows sign-in or the first sync. */
  get profile() {
    return this.isSignedIn ? this.workspace.profile.getState() : null;
  }

  override setConnected(isConnected: boolean): void {
    this.isOnline = isConnected;
    super.setConnected(isConnected);
  }

  /** Signs in if necessary, syncs and uploads photos. Resolves to whether the sync succeeded. */
  async attemptSync(): Promise<boolean> {
    if (!this.isSignedIn) {
      await signInWithCode(this.sessionManager, this.user.phone);
    }
    const {workspace} = this;
    const hasSucceeded = await workspace.sync.requestSync();
    if (workspace.sync.state.getState().errorCode === 'storage_failed') {
      throw new Error('Sync failed with errorCode storage_failed');
    }
    await this.transport.waitUntilIdle();
    if (hasSucceeded && this.isSignedIn) {
      await runPostSyncTasks(workspace);
    }
    return hasSucceeded;
  }

  /** Does not wait for the write's end, because New Lot waits for the sync that is running. */
  async startConcurrentWrite(): Promise<void> {
    await waitForMicrotasks();
    if (this.profile && this.user.role !== 'customer') {
      this.world.history.countEvent('faults', 'writeDuringSync');
      this.concurrentWrites.push(this.catchErrors(() => runRandomWrite(this)));
      await waitForMicrotasks();
    }
  }

  /** Runs `action` and all the work that it starts. */
  async runAction(action: () => unknown): Promise<void> {
    this.world.activateDevice(this);
    await this.catchErrors(action);
    await this.transport.waitUntilIdle();
    await Promise.all(this.concurrentWrites.splice(0));
  }

  recordError(error: unknown): void {
    const {history} = this.world;
    if (error instanceof AppError) {
      history.countEvent('localErrors', error.errorCode);
    } else if (!this.hasStorageFault) {
      history.violations.push(
        `every failure has an error code: ${(error as Error).stack}`,
      );
    }
  }

  async releaseMemory(): Promise<void> {
    const {sqlite} = this.platform;
    sqlite.restartProcess();
    for (const fileName of sqlite.listFileNames()) {
      await sqlite.deleteDatabase(fileName);
    }
  }

  private async catchErrors(action: () => unknown): Promise<void> {
    try {
      await action();
    } catch (error) {
      this.recordError(error);
    }
  }
}
