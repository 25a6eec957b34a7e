import * as Sentry from '@sentry/react-native';
import { requireNativeModule } from 'expo';
import { NativeModules } from 'react-native';
import { waitUntil } from '../../../test/support/waitUntil';
import { createDeviceCrashReporter } from './crashReporter';

// The real JavaScript SDK runs. Only its native module, which it looks up on import, is a fake.
jest.mock('@sentry/react-native', () => {
  jest.requireActual('react-native').NativeModules.RNSentry = {
    addBreadcrumb: jest.fn(),
    captureEnvelope: jest.fn(async () => true),
    initNativeSdk: jest.fn(),
    setExtra: jest.fn(),
    setTag: jest.fn(),
  };
  return jest.requireActual('@sentry/react-native');
});
jest.mock('expo', () => {
  const nativeModule = { startNativeSdk: jest.fn() };
  return { requireNativeModule: () => nativeModule };
});
jest.mock('expo-constants', () => ({ expoConfig: { version: '1.2.3' } }));

const DSN = 'https://key@127.0.0.1/1';
const { RNSentry } = NativeModules;
let crashReporter;

function createErrorWithUserData() {
  const error = new TypeError(
    'ghp_token123 rejected\nint edad = 20;\n    at Tarea.main (/projects/tarea/Main.java:3:1)',
  );
  error.stack = `TypeError: ${error.message}\n    at saveDocument (address at index.android.bundle:1:4200)`;
  return error;
}

async function waitForEnvelope() {
  const [base64] = await waitUntil(() => RNSentry.captureEnvelope.mock.lastCall);
  return Buffer.from(base64, 'base64').toString();
}

beforeAll(() => {
  ErrorUtils.setGlobalHandler(jest.fn());
  crashReporter = createDeviceCrashReporter(DSN);
  crashReporter.setLocale('es-419');
});

beforeEach(() => {
  RNSentry.captureEnvelope.mockClear();
});

test('an uncaught error is sent without its path, token and source text', async () => {
  Sentry.addBreadcrumb({ message: 'ghp_token123' });
  Sentry.setExtra('file', '/projects/tarea/Main.java');

  ErrorUtils.getGlobalHandler()(createErrorWithUserData(), true);

  const envelope = await waitForEnvelope();
  expect(envelope).toContain('saveDocument');
  expect(envelope).not.toMatch(/ghp_token123|edad|tarea|Main\.java/i);
});

test('a reported error carries the version, the locale and the stack', async () => {
  crashReporter.reportError(createErrorWithUserData());

  const event = JSON.parse((await waitForEnvelope()).split('\n')[2]);
  expect(event).toMatchObject({
    release: 'cortado@1.2.3',
    tags: { locale: 'es-419' },
    exception: {
      values: [
        { type: 'TypeError', stacktrace: { frames: [{ function: 'saveDocument', colno: 4201 }] } },
      ],
    },
  });
});

test('an event that is not a crash is not sent', async () => {
  Sentry.captureMessage('message');
  Sentry.captureException(new Error('handled'));
  await Sentry.flush();

  expect(RNSentry.captureEnvelope).not.toHaveBeenCalled();
});

test('the native SDK is started only by the module that installs the filter', () => {
  expect(requireNativeModule('CrashReporting').startNativeSdk).toHaveBeenCalledWith(
    DSN,
    'cortado@1.2.3',
  );
  expect(RNSentry.initNativeSdk).not.toHaveBeenCalled();
});

test('native crashes get the locale too', () => {
  expect(RNSentry.setTag).toHaveBeenCalledWith('locale', 'es-419');
});
