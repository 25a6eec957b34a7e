import type { ArtifactIndex } from './artifactIndex';
import type { BillingClient } from './billingClient';
import type { CrashReporter } from './crashReporter';
import type { CredentialStore } from './credentialStore';
import type { FilePicker } from './filePicker';
import type { FileSystem } from './fileSystem';
import type { GitClient } from './gitClient';
import type { JavaRuntime } from './javaRuntime';
import type { NetworkMonitor } from './networkMonitor';
import type { NotificationPermission } from './notificationPermission';
import type { TextInputCommands } from './textInputCommands';
import type { ToolingClient } from './tooling/toolingClient';

/** Everything that the app needs from its platform. Each entry point builds one. */
export interface Services {
  javaRuntime: JavaRuntime;
  fileSystem: FileSystem;
  billingClient: BillingClient;
  credentialStore: CredentialStore;
  networkMonitor: NetworkMonitor;
  notificationPermission: NotificationPermission;
  textInputCommands: TextInputCommands;
  artifactIndex: ArtifactIndex;
  crashReporter: CrashReporter;
  filePicker: FilePicker;
  createGitClient: (tooling: ToolingClient) => GitClient;
}
