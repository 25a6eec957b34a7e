import type { NotificationPermission, PermissionStatus } from '@/api/notificationPermission';

export class FakeNotificationPermission implements NotificationPermission {
  /** While it is `undetermined`, the next prompt grants the permission. */
  status: PermissionStatus = 'undetermined';

  async getStatus(): Promise<PermissionStatus> {
    return this.status;
  }

  async request(): Promise<PermissionStatus> {
    if (this.status === 'undetermined') this.status = 'granted';
    return this.status;
  }

  /** Simulates a user who turns notifications on. */
  async openSettings(): Promise<void> {
    this.status = 'granted';
  }
}
