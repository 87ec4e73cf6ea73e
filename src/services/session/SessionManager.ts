import type {ApiSchemas} from '../../types/api';
import type {Platform} from '../../types/platform';
import type {Membership, Session, SessionEndReason} from '../../types/session';
import {Mutex} from '../../utils/Mutex';
import {Store} from '../../utils/Store';
import type {Database} from '../database/Database';
import {createApiClient, type ApiClient} from '../http/apiClient';
import {countUnsyncedItems} from '../outbox/outboxTable';
import {
  eraseMembershipData,
  openMembershipDatabase,
} from './membershipDatabase';
import {
  deleteSession,
  loadServerUrl,
  loadSession,
  saveServerUrl,
  saveSession,
} from './sessionStorage';
import {openWorkspace, type Workspace} from './workspace';

type SessionResponse = ApiSchemas['SessionResponse'];

export type SessionState =
  | {status: 'loading'}
  /** The keychain or the database could not be used. Nothing was deleted. */
  | {status: 'storageFailed'}
  | {status: 'signedOut'; endReason?: SessionEndReason; phone?: string}
  | {
      status: 'creatingFacility' | 'choosingMembership';
      response: SessionResponse;
    }
  | {status: 'signedIn'; workspace: Workspace};

class UnsyncedWorkError extends Error {
  readonly itemCount: number;

  constructor(itemCount: number) {
    super(`The outbox has ${itemCount} unsynced items`);
    this.itemCount = itemCount;
  }
}

/** Moves the device between signed out and signed in, and owns the open workspace. */
export class SessionManager {
  readonly state = new Store<SessionState>({status: 'loading'});
  readonly serverUrl = new Store('');

  private readonly transitions = new Mutex();
  private readonly platform: Platform;

  constructor(platform: Platform) {
    this.platform = platform;
  }

  /** Opens the stored session, unless that is already done. It never rejects. */
  restoreSession(): Promise<void> {
    return this.transitions.runExclusive(async () => {
      const {status} = this.state.getState();
      if (status === 'loading' || status === 'storageFailed') {
        await this.guardStorage(() => this.openStoredSession());
      }
    });
  }

  async changeServerUrl(serverUrl: string): Promise<void> {
    await saveServerUrl(this.platform, serverUrl);
    this.serverUrl.setState(serverUrl);
  }

  requestCode(phone: string): Promise<ApiSchemas['CodeResponse']> {
    return this.createApi().auth.requestCode({phone});
  }

  /** Rejects with `not_invited` for an unknown number; the code stays valid for a new owner. */
  async verifyCode(input: {
    phone: string;
    otpCode: string;
    isNewOwner: boolean;
  }): Promise<void> {
    const deviceId = await this.platform.device.getDeviceId();
    const response = await this.createApi().auth.verifyCode({
      ...input,
      deviceId,
    });
    if (!response.member) {
      this.state.setState({status: 'creatingFacility', response});
    } else if (response.memberships.length > 1) {
      this.state.setState({status: 'choosingMembership', response});
    } else {
      await this.startSession(response);
    }
  }

  async createFacility(
    request: ApiSchemas['CreateFacilityRequest'],
  ): Promise<void> {
    await this.startSession(
      await this.createApi().facilities.createFacility(request),
    );
  }

  async chooseMembership(memberId: string): Promise<void> {
    await this.startSession(
      await this.createApi().auth.switchMembership({memberId}),
    );
  }

  /** Leaves Create Facility or the membership choice. */
  cancelSignIn(): void {
    this.state.setState({status: 'signedOut'});
  }

  /** Rejects with `UnsyncedWorkError`, because only the open membership syncs. */
  async switchMembership(
    workspace: Workspace,
    memberId: string,
  ): Promise<void> {
    await requireSyncedOutbox(workspace);
    const response = await workspace.api.auth.switchMembership({memberId});
    // The new session does not list these, so its sign-out would leave their data behind.
    const removedMemberships = workspace.session.memberships.filter(
      ({id}) => !response.memberships.some(membership => membership.id === id),
    );
    await this.startSession(response, removedMemberships);
  }

  /** Erases the number's data from this device. Rejects with `UnsyncedWorkError`. */
  async signOut(workspace: Workspace): Promise<void> {
    await requireSyncedOutbox(workspace);
    await this.endSession(workspace.session, workspace.session.memberships, {
      status: 'signedOut',
    });
    // The token is gone from the device, so an unreachable server only delays the session's end.
    await workspace.api.auth.signOut().catch(() => undefined);
  }

  private createApi(): ApiClient {
    const state = this.state.getState();
    const token = 'response' in state ? state.response.token : undefined;
    return createApiClient({
      network: this.platform.network,
      serverUrl: this.serverUrl.getState(),
      token,
    });
  }

  private async openStoredSession(): Promise<void> {
    const session = await loadSession(this.platform);
    this.serverUrl.setState(
      session?.serverUrl ?? (await loadServerUrl(this.platform)),
    );
    if (session) {
      const {database, isNew} = await openMembershipDatabase(
        this.platform,
        session.member,
      );
      if (!isNew) {
        return this.enterWorkspace(session, database);
      }
      // The iOS keychain survives a reinstall; a reinstalled app must ask for a sign-in.
      await deleteSession(this.platform);
      await database.close();
    }
    this.state.setState({status: 'signedOut'});
  }

  private startSession(
    {member, ...response}: SessionResponse,
    erasedMemberships: Membership[] = [],
  ): Promise<void> {
    if (!member) {
      throw new Error('SessionResponse.member is null');
    }
    const session = {...response, member, serverUrl: this.serverUrl.getState()};
    return this.transitions.runExclusive(() =>
      this.guardStorage(async () => {
        await this.leaveWorkspace(erasedMemberships);
        const {database} = await openMembershipDatabase(this.platform, member);
        await saveSession(this.platform, session);
        await this.enterWorkspace(session, database);
      }),
    );
  }

  private endSession(
    session: Session,
    erasedMemberships: Membership[],
    nextState: SessionState,
  ): Promise<void> {
    return this.transitions.runExclusive(async () => {
      const state = this.state.getState();
      if (state.status !== 'signedIn' || state.workspace.session !== session) {
        return;
      }
      await this.guardStorage(async () => {
        await this.leaveWorkspace(erasedMemberships);
        await deleteSession(this.platform);
        this.state.setState(nextState);
      });
    });
  }

  private async enterWorkspace(
    session: Session,
    database: Database,
  ): Promise<void> {
    const workspace = await openWorkspace({
      platform: this.platform,
      session,
      database,
      onSessionEnd: endReason => {
        const erasedMemberships =
          endReason === 'session_expired' ? [] : [session.member];
        void this.endSession(session, erasedMemberships, {
          status: 'signedOut',
          endReason,
          phone: session.member.phone,
        });
      },
    });
    this.state.setState({status: 'signedIn', workspace});
  }

  private async leaveWorkspace(erasedMemberships: Membership[]): Promise<void> {
    const state = this.state.getState();
    if (state.status === 'signedIn') {
      this.state.setState({status: 'loading'});
      await state.workspace.close();
    }
    for (const membership of erasedMemberships) {
      await eraseMembershipData(this.platform, membership);
    }
  }

  private async guardStorage(task: () => Promise<void>): Promise<void> {
    try {
      await task();
    } catch (error) {
      console.warn('Accessing the session storage failed.', error);
      this.state.setState({status: 'storageFailed'});
    }
  }
}

async function requireSyncedOutbox({database}: Workspace): Promise<void> {
  const {pendingCount, failedCount} = await countUnsyncedItems(database);
  if (pendingCount + failedCount > 0) {
    throw new UnsyncedWorkError(pendingCount + failedCount);
  }
}

const managersByPlatform = new WeakMap<Platform, SessionManager>();

/** The screens and a background wake can run in one process, and must share one database mutex. */
export function getSessionManager(platform: Platform): SessionManager {
  const manager =
    managersByPlatform.get(platform) ?? new SessionManager(platform);
  managersByPlatform.set(platform, manager);
  return manager;
}
