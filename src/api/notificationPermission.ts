export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface NotificationPermission {
  getStatus(): Promise<PermissionStatus>;
  /** Shows the system's prompt if it may still be shown, and returns the resulting status. */
  request(): Promise<PermissionStatus>;
  openSettings(): Promise<void>;
}
