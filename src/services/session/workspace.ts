import type {Platform} from '../../types/platform';
import type {Session, SessionEndReason} from '../../types/session';
import {CoalescingRunner} from '../../utils/CoalescingRunner';
import {Store} from '../../utils/Store';
import {isJsonEqual} from '../../utils/objects';
import type {AppErrorCode} from '../AppError';
import type {Database} from '../database/Database';
import {createApiClient, type ApiClient} from '../http/apiClient';
import {Outbox} from '../outbox/Outbox';
import {PhotoCache} from '../photos/PhotoCache';
import {PhotoUploader} from '../photos/PhotoUploader';
import {PushInbox} from '../push/PushInbox';
import {SyncService} from '../sync/SyncService';
import {loadFacilityProfile, type FacilityProfile} from './facilityProfile';
import {getPhotoDirectory} from './membershipDatabase';

/** The services of one signed-in membership. */
export interface Workspace {
  platform: Platform;
  session: Session;
  database: Database;
  api: ApiClient;
  outbox: Outbox;
  sync: SyncService;
  photoCache: PhotoCache;
  photoUploader: PhotoUploader;
  /** Null unless the member is a customer. */
  pushInbox: PushInbox | null;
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
  const photoDirectory = getPhotoDirectory(platform, session.member);
  const photoCache = new PhotoCache(photoDirectory, database, session);
  const photoUploader = new PhotoUploader(outbox, api, photoDirectory);
  const pushInbox =
    session.member.role === 'customer' ? new PushInbox(platform, api) : null;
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
    // The server changes a notification log with each push, so a pull announces it.
    pushInbox?.markStale();
    // A failed read keeps the last values; the screens' own queries report the failure.
    storeRefresher.requestRun().catch(() => undefined);
  });

  async function close(): Promise<void> {
    stopRefreshing();
    await Promise.all([
      sync.waitUntilIdle(),
      photoUploader.close(),
      photoCache.close(),
      pushInbox?.close(),
    ]);
    await database.close();
  }

  return {
    platform,
    session,
    database,
    api,
    outbox,
    sync,
    photoCache,
    photoUploader,
    pushInbox,
    profile,
    close,
  };
}
