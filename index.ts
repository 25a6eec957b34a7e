import { createDeviceCrashReporter } from '@/api/device/crashReporter';
import { deviceCredentialStore } from '@/api/device/credentialStore';
import { deviceFilePicker } from '@/api/device/filePicker';
import { createDeviceFileSystem } from '@/api/device/fileSystem';
import { createDeviceJavaRuntime } from '@/api/device/javaRuntime';
import { createMavenCentralIndex } from '@/api/device/mavenCentralIndex';
import { deviceNetworkMonitor } from '@/api/device/networkMonitor';
import { createDeviceNotificationPermission } from '@/api/device/notificationPermission';
import { createDeviceTextInputCommands } from '@/api/device/textInputCommands';
import { unreachableBillingClient } from '@/api/device/unreachableBillingClient';
import { createToolingGitClient } from '@/api/tooling/git';
import { registerApp } from '@/registerApp';

registerApp({
  // Created first, so that it reports a failure of any other service.
  crashReporter: createDeviceCrashReporter(),
  javaRuntime: createDeviceJavaRuntime(),
  fileSystem: createDeviceFileSystem(),
  artifactIndex: createMavenCentralIndex(),
  billingClient: unreachableBillingClient,
  credentialStore: deviceCredentialStore,
  networkMonitor: deviceNetworkMonitor,
  notificationPermission: createDeviceNotificationPermission(),
  filePicker: deviceFilePicker,
  createGitClient: createToolingGitClient,
  textInputCommands: createDeviceTextInputCommands(),
});
