import type {PermissionStatus} from '../../src/types/platform';

/** A system permission, which the user grants if its status is undetermined. */
export class FakePermission {
  permissionStatus: PermissionStatus = 'undetermined';

  async getPermissionStatus(): Promise<PermissionStatus> {
    return this.permissionStatus;
  }

  async requestPermission(): Promise<PermissionStatus> {
    if (this.permissionStatus === 'undetermined') {
      this.permissionStatus = 'granted';
    }
    return this.permissionStatus;
  }
}
