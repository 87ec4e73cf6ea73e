import type {Timestamp} from '../../types/entities';
import {CoalescingRunner} from '../../utils/CoalescingRunner';
import {Emitter} from '../../utils/Emitter';
import {Store} from '../../utils/Store';
import {isJsonEqual} from '../../utils/objects';
import {getErrorCode, type AppErrorCode} from '../AppError';
import {getSyncMetadata} from '../database/syncMetadata';
import type {ApiClient} from '../http/apiClient';
import type {Outbox} from '../outbox/Outbox';
import {countUnsyncedItems, type OutboxCounts} from '../outbox/outboxTable';
import {LotCodeRequests} from './LotCodeRequests';
import {pullChanges} from './pullChanges';
import {pushItems} from './pushItems';
import {prepareReplay} from './resetLocalData';

export interface SyncState extends OutboxCounts {
  /** The device has a network, and the last request reached the server. */
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last run failed; null if it succeeded. */
  errorCode: AppErrorCode | null;
  /** Null until the first sync is complete. */
  lastSyncedAt: Timestamp | null;
  /** How far the current pull has got, from 0 to 1. */
  pullProgress: number;
}

/** Pushes, then pulls, one run at a time. `startSyncTriggers` decides when. */
export class SyncService {
  readonly state = new Store<SyncState>({
    isOnline: true,
    isSyncing: false,
    errorCode: null,
    lastSyncedAt: null,
    pullProgress: 0,
    pendingCount: 0,
    failedCount: 0,
  });
  /** Emits after each run, with whether it succeeded. */
  readonly finishedRuns = new Emitter<boolean>();

  private readonly runner = new CoalescingRunner(() => this.executeRun());
  private readonly lotCodeRequests = new LotCodeRequests();
  private readonly outbox: Outbox;
  private readonly api: ApiClient;

  constructor(outbox: Outbox, api: ApiClient) {
    this.outbox = outbox;
    this.api = api;
  }

  /** Resolves to whether a run that started after this call succeeded. It never rejects. */
  requestSync(): Promise<boolean> {
    return this.runner.requestRun();
  }

  waitUntilIdle(): Promise<void> {
    return this.runner.waitUntilIdle();
  }

  /** When online, gives the server a moment to assign the new lot a plain code. */
  async waitForLotCode(lotId: string): Promise<void> {
    if (this.state.getState().isOnline) {
      await this.lotCodeRequests.waitForCode(lotId, this.requestSync());
    }
  }

  markOffline(): void {
    this.updateState({isOnline: false});
  }

  /** Reads the parts of the state that the database holds. */
  async refreshState(): Promise<void> {
    await this.outbox.database.readSnapshot(async reader => {
      const {lastSyncedAt} = await getSyncMetadata(reader);
      this.updateState({lastSyncedAt, ...(await countUnsyncedItems(reader))});
    });
  }

  private async executeRun(): Promise<boolean> {
    this.updateState({isSyncing: true});
    let errorCode: AppErrorCode | null = null;
    try {
      await this.exchangeChangesWithReplay();
      this.updateState({lastSyncedAt: Date.now()});
    } catch (error) {
      errorCode = getErrorCode(error);
    }
    this.updateState({
      isSyncing: false,
      errorCode,
      isOnline: errorCode !== 'network_unreachable',
    });
    this.finishedRuns.emit(errorCode === null);
    return errorCode === null;
  }

  private async exchangeChangesWithReplay(): Promise<void> {
    try {
      await this.exchangeChanges();
    } catch (error) {
      if (getErrorCode(error) !== 'epoch_changed') {
        throw error;
      }
      await prepareReplay(this.outbox);
      this.updateState({pullProgress: 0});
      await this.exchangeChanges();
    }
  }

  private async exchangeChanges(): Promise<void> {
    const {outbox, api, lotCodeRequests} = this;
    const metadata = await getSyncMetadata(outbox.database);
    const openItems = await outbox.database.selectRows(
      "SELECT id FROM outboxItems WHERE status IN ('pending', 'acknowledged') LIMIT 1",
    );
    const hasOpenItems = openItems.length > 0;
    if (hasOpenItems) {
      await pushItems(outbox, api, {cursor: metadata.cursor, lotCodeRequests});
    }
    await pullChanges(outbox, api, {
      metadata,
      hasItemsToConfirm: hasOpenItems,
      onProgress: pullProgress => this.updateState({pullProgress}),
    });
  }

  private updateState(changes: Partial<SyncState>): void {
    const nextState = {...this.state.getState(), ...changes};
    if (!isJsonEqual(nextState, this.state.getState())) {
      this.state.setState(nextState);
    }
  }
}
