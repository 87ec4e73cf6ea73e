import type {
  LocalNotification,
  Notifications,
  Unsubscribe,
} from '../../src/types/platform';
import {Emitter} from '../../src/utils/Emitter';
import {FakePermission} from './FakePermission';

export class FakeNotifications extends FakePermission implements Notifications {
  readonly displayedNotifications: LocalNotification[] = [];
  readonly displayEvents = new Emitter<LocalNotification>();

  private tapListener: ((lotId: string) => void) | null = null;
  private pendingLotId: string | null = null;

  subscribeToTaps(listener: (lotId: string) => void): Unsubscribe {
    this.tapListener = listener;
    if (this.pendingLotId !== null) {
      this.tapNotification(this.pendingLotId);
    }
    return () => {
      this.tapListener = null;
    };
  }

  /** A tap before the app subscribes is kept, as the one that launches the app is. */
  tapNotification(lotId: string): void {
    this.pendingLotId = this.tapListener ? null : lotId;
    this.tapListener?.(lotId);
  }

  async displayNotification(notification: LocalNotification): Promise<boolean> {
    if (this.permissionStatus !== 'granted') {
      return false;
    }
    this.displayedNotifications.push(notification);
    this.displayEvents.emit(notification);
    return true;
  }

  async clearNotifications(): Promise<void> {
    this.displayedNotifications.length = 0;
  }
}
