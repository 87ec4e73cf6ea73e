import type {Platform} from '../../types/platform';
import type {Session, SessionEndReason} from '../../types/session';
import {CoalescingRunner} from '../../utils/CoalescingRunner';
import {Store} from '../../utils/Store';
import {isJsonEqual} from '../../utils/objects';
import type {AppErrorCode} from '../AppError';
import type {Database} from '../database/Database';
import {createApiClient, type ApiClient} from '../http/apiClient';
import {Outbox} from '../outbox/Outbox';
import {SyncService} from '../sync/SyncService';
import {loadFacilityProfile, type FacilityProfile} from './facilityProfile';

/** The services of one signed-in membership. */
export interface Workspace {
  platform: Platform;
  session: Session;
  database: Database;
  api: ApiClient;
  outbox: Outbox;
  sync: SyncService;
  profile: Store<FacilityProfile | null>;
  close(): Promise<void>;
}

interface WorkspaceOptions {
  platform: Platform;
  session: Session;
  database: Database;
  onSessionEnd(reason: SessionEndReason): void;
}

function isSessionEndReason(
  errorCode: AppErrorCode,
): errorCode is SessionEndReason {
  return ['session_expired', 'session_revoked', 'member_removed'].includes(
    errorCode,
  );
}

export async function openWorkspace({
  platform,
  session,
  database,
  onSessionEnd,
}: WorkspaceOptions): Promise<Workspace> {
  const api = createApiClient({
    network: platform.network,
    serverUrl: session.serverUrl,
    token: session.token,
    onError({errorCode}) {
      if (isSessionEndReason(errorCode)) {
        onSessionEnd(errorCode);
      }
    },
  });
  const outbox = new Outbox(database, session.member.id);
  const sync = new SyncService(outbox, api);
  const profile = new Store<FacilityProfile | null>(null);

  const storeRefresher = new CoalescingRunner(async () => {
    await sync.refreshState();
    const nextProfile = await database.readSnapshot(reader =>
      loadFacilityProfile(reader, session.member),
    );
    if (!isJsonEqual(nextProfile, profile.getState())) {
      profile.setState(nextProfile);
    }
  });
  await storeRefresher.requestRun();
  const stopRefreshing = database.changes.subscribe(() => {
    // A failed read keeps the last values; the screens' own queries report the failure.
    storeRefresher.requestRun().catch(() => undefined);
  });

  async function close(): Promise<void> {
    stopRefreshing();
    await sync.waitUntilIdle();
    await database.close();
  }

  return {platform, session, database, api, outbox, sync, profile, close};
}
