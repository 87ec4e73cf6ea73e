import type {LocalNotification, Notifications} from '../../src/types/platform';
import {Emitter} from '../../src/utils/Emitter';
import {FakePermission} from './FakePermission';

export class FakeNotifications extends FakePermission implements Notifications {
  readonly displayedNotifications: LocalNotification[] = [];
  readonly displayEvents = new Emitter<LocalNotification>();

  private readonly taps = new Emitter<string>();

  readonly subscribeToTaps = this.taps.subscribe;

  tapNotification(lotId: string): void {
    this.taps.emit(lotId);
  }

  async displayNotification(notification: LocalNotification): Promise<boolean> {
    if (this.permissionStatus !== 'granted') {
      return false;
    }
    this.displayedNotifications.push(notification);
    this.displayEvents.emit(notification);
    return true;
  }
}
