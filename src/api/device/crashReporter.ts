import * as Sentry from '@sentry/react-native';
import { requireNativeModule } from 'expo';
import Constants from 'expo-constants';
import type { CrashReporter } from '../crashReporter';
import { buildCrashEvent } from './buildCrashEvent';

interface CrashReportingModule {
  startNativeSdk(dsn: string, release: string): void;
}

/** Without a `dsn`, Sentry is not started, and its functions do nothing. */
export function createDeviceCrashReporter(dsn = process.env.EXPO_PUBLIC_SENTRY_DSN): CrashReporter {
  if (dsn) startSentry(dsn);
  return {
    reportError: (error) => {
      Sentry.captureException(error, { mechanism: { type: 'error-boundary', handled: false } });
    },
    // The SDK copies the tag to the native scope.
    setLocale: (locale) => Sentry.setTag('locale', locale),
  };
}

/** JavaScript events also leave through the native SDK, which queues them on disk while offline. */
function startSentry(dsn: string): void {
  const release = `cortado@${Constants.expoConfig?.version}`;
  requireNativeModule<CrashReportingModule>('CrashReporting').startNativeSdk(dsn, release);
  Sentry.init({
    dsn,
    release,
    autoInitializeNativeSdk: false,
    enableNativeNagger: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    defaultIntegrations: false,
    integrations: [Sentry.reactNativeErrorHandlersIntegration({ onunhandledrejection: false })],
    beforeSend: buildCrashEvent,
  });
}
