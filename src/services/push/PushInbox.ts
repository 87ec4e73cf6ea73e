import {i18n} from '../../i18n';
import type {ApiSchemas} from '../../types/api';
import type {Platform} from '../../types/platform';
import {CoalescingRunner} from '../../utils/CoalescingRunner';
import {AppError} from '../AppError';
import {loadAppearance} from '../appearance';
import type {ApiClient} from '../http/apiClient';

/** Displays a customer's pushes, and keeps the device registered only while it can display them. */
export class PushInbox {
  private readonly runner = new CoalescingRunner(() => this.executeRun());
  /** Prevents a second alert for a message whose acknowledgement failed. */
  private readonly displayedIds = new Set<string>();
  private readonly platform: Platform;
  private readonly api: ApiClient;
  /** Null until the server has been told either way. */
  private isRegistered: boolean | null = null;
  private isStale = true;
  private isClosed = false;

  constructor(platform: Platform, api: ApiClient) {
    this.platform = platform;
    this.api = api;
  }

  /** Makes the next refresh fetch the server's inbox. */
  markStale(): void {
    this.isStale = true;
  }

  /** Never rejects: the next refresh repeats what failed. */
  requestRefresh(): Promise<void> {
    return this.runner.requestRun();
  }

  /** Clears the notifications, because their lots exist only in this membership. Never rejects. */
  async close(): Promise<void> {
    this.isClosed = true;
    await this.platform.notifications
      .clearNotifications()
      .catch(error =>
        console.warn('Clearing the notifications failed.', error),
      );
  }

  private async executeRun(): Promise<void> {
    try {
      await this.updateRegistration();
      if (this.isRegistered && this.isStale) {
        this.isStale = false;
        await this.deliverMessages();
      }
    } catch (error) {
      this.isStale = true;
      if (!(error instanceof AppError)) {
        console.warn('Refreshing the push inbox failed.', error);
      }
    }
  }

  private async updateRegistration(): Promise<void> {
    const {notifications, device} = this.platform;
    const canDisplay =
      (await notifications.getPermissionStatus()) === 'granted';
    if (canDisplay === this.isRegistered) {
      return;
    }
    // If the response is lost, the server's state is unknown.
    this.isRegistered = null;
    if (canDisplay) {
      await this.api.push.createRegistration({
        token: await device.getDeviceId(),
      });
    } else {
      await this.api.push.deleteRegistration();
    }
    this.isRegistered = canDisplay;
  }

  private async deliverMessages(): Promise<void> {
    for (const message of await this.api.push.listMessages()) {
      if (
        this.displayedIds.has(message.id) ||
        (await this.displayMessage(message))
      ) {
        this.displayedIds.add(message.id);
        await this.api.push.acknowledgeMessage(message.id);
      }
    }
  }

  private async displayMessage(
    message: ApiSchemas['PushMessage'],
  ): Promise<boolean> {
    // A background wake has no React tree to have set the language.
    const {language} = await loadAppearance(this.platform.preferences);
    if (this.isClosed) {
      return false;
    }
    return this.platform.notifications.displayNotification({
      ...message,
      channelName: i18n.getFixedT(language, 'push')('channelName'),
    });
  }
}
