import type { CrashReporter } from '@/api/crashReporter';
import { FakeArtifactIndex } from './FakeArtifactIndex';
import { FakeBillingClient } from './FakeBillingClient';
import { FakeNetworkMonitor } from './FakeNetworkMonitor';
import { FakeNotificationPermission } from './FakeNotificationPermission';
import { MemoryCredentialStore } from './MemoryCredentialStore';

export interface StandIns {
  artifactIndex: FakeArtifactIndex;
  crashReporter: CrashReporter;
  billingClient: FakeBillingClient;
  credentialStore: MemoryCredentialStore;
  networkMonitor: FakeNetworkMonitor;
  notificationPermission: FakeNotificationPermission;
}

/** Creates the stand-ins that the preview and the tests share. */
export function createStandIns(): StandIns {
  return {
    artifactIndex: new FakeArtifactIndex(),
    crashReporter: { reportError: console.error, setLocale() {} },
    billingClient: new FakeBillingClient(),
    credentialStore: new MemoryCredentialStore(),
    networkMonitor: new FakeNetworkMonitor(),
    notificationPermission: new FakeNotificationPermission(),
  };
}
