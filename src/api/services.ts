import type { BillingClient } from './billingClient';
import type { CredentialStore } from './credentialStore';
import type { FileSystem } from './fileSystem';
import type { JavaRuntime } from './javaRuntime';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationPermission } from './notificationPermission';

/** Everything that the app needs from its platform. Each entry point builds one. */
export interface Services {
  javaRuntime: JavaRuntime;
  fileSystem: FileSystem;
  billingClient: BillingClient;
  credentialStore: CredentialStore;
  networkMonitor: NetworkMonitor;
  notificationPermission: NotificationPermission;
}
