import type {Device} from '../../src/types/platform';
import {Store} from '../../src/utils/Store';

export class FakeDevice implements Device {
  appVersion = '1.0.0';
  hapticFeedbackCount = 0;
  settingsOpenCount = 0;
  readonly deviceId: string;

  private readonly foreground = new Store(true);

  constructor(deviceId: string) {
    this.deviceId = deviceId;
  }

  readonly subscribeToForeground = this.foreground.subscribe;

  setForeground(isForeground: boolean): void {
    this.foreground.setState(isForeground);
  }

  async getDeviceId(): Promise<string> {
    return this.deviceId;
  }

  getAppVersion(): string {
    return this.appVersion;
  }

  triggerHapticFeedback(): void {
    this.hapticFeedbackCount += 1;
  }

  async openAppSettings(): Promise<void> {
    this.settingsOpenCount += 1;
  }
}
