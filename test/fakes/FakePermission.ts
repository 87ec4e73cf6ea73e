import type {PermissionStatus} from '../../src/types/platform';

/** A system permission, whose prompt appears only while the status is undetermined. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'undetermined';
  promptResult: PermissionStatus = 'granted';

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = this.promptResult;
    }
    return this.permissionStatus;
  }
}
