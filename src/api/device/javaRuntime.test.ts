import { readFileSync } from 'node:fs';
import { requireNativeModule } from 'expo';
import { Emitter } from '@/lib/Emitter';
import { AppError } from '@/lib/errors';
import { createDeviceJavaRuntime } from './javaRuntime';

jest.mock('expo', () => ({ requireNativeModule: jest.fn() }));

const REQUEST = {
  projectId: null,
  mainClass: 'Main',
  arguments: [],
  workingDirectory: '/projects/a',
};

function createRuntime(functions = {}) {
  const events = new Emitter<object>();
  const nativeModule = {
    getDirectories: () => ({}),
    addListener: (_name, listener) => ({ remove: events.subscribe(listener) }),
    prepare: async () => ({}),
    createCdsArchives: jest.fn(() => new Promise(() => {})),
    setForegroundTask: jest.fn(),
    ...functions,
  };
  jest.mocked(requireNativeModule).mockReturnValue(nativeModule);
  return { javaRuntime: createDeviceJavaRuntime(), nativeModule, events };
}

/** Returns `name/parameterCount` for each function that `pattern` finds in `files`. */
function findSignatures(files: string[], pattern: RegExp) {
  const source = files.map((file) => readFileSync(file, 'utf8')).join('\n');
  return [...source.matchAll(pattern)].map(
    ([, name, parameters]) => `${name}/${parameters.split(':').length - 1}`,
  );
}

test('the Kotlin module defines each function that TypeScript declares', () => {
  const declared = findSignatures(
    ['src/api/runtime/runtimeModule.ts', 'src/api/device/javaRuntime.ts'],
    /^ {2}(?!addListener)(\w+)\(([^)]*)\): /gm,
  );
  const defined = findSignatures(
    ['modules/java-runtime/android/src/main/java/dev/cortado/runtime/binding/JavaRuntimeModule.kt'],
    /Function\("(\w+)"\)[^{]*\{(.*?)->/g,
  );

  expect(declared).toContain('readOutput/5');
  expect(defined).toEqual(expect.arrayContaining(declared));
});

test("a native CodedException becomes an AppError with the exception's code", async () => {
  const nativeError = Object.assign(new Error('Call to function has been rejected.'), {
    code: 'PROCESS_LIMIT_REACHED',
  });
  const { javaRuntime } = createRuntime({ startProgram: () => Promise.reject(nativeError) });

  const error = await javaRuntime.startProgram(REQUEST).catch((reason) => reason);

  expect(error).toBeInstanceOf(AppError);
  expect(error.code).toBe('PROCESS_LIMIT_REACHED');
});

test('prepare reports extraction progress until it resolves', async () => {
  const { javaRuntime, events } = createRuntime();
  const onProgress = jest.fn();

  const preparation = javaRuntime.prepare(onProgress);
  events.emit({ type: 'extractionProgress', fraction: 0.5 });
  await preparation;
  events.emit({ type: 'extractionProgress', fraction: 1 });

  expect(onProgress.mock.calls).toEqual([[0.5]]);
});

test('prepare starts creating the CDS archives once, and does not wait for them', async () => {
  const { javaRuntime, nativeModule } = createRuntime();

  await Promise.all([javaRuntime.prepare(), javaRuntime.prepare()]);

  expect(nativeModule.createCdsArchives).toHaveBeenCalledTimes(1);
});

test('startProgram returns the final state of a program that ended before its result arrived', async () => {
  const { javaRuntime, events } = createRuntime({
    startProgram: async () => ({ id: 'a', state: 'running' }),
  });

  const start = javaRuntime.startProgram(REQUEST);
  events.emit({ type: 'changed', record: { id: 'a', state: 'exited' } });

  expect(await start).toMatchObject({ state: 'exited' });
});

test('a server receives only its own messages, also before its start has resolved', async () => {
  const startServer = jest.fn(async () => {});
  const { javaRuntime, events } = createRuntime({ startServer });
  const onMessage = jest.fn();

  const start = javaRuntime.startServer('tooling', { arguments: [], onMessage, onExit: jest.fn() });
  events.emit({ type: 'serverMessage', serverId: startServer.mock.calls[0][0], json: 'own' });
  events.emit({ type: 'serverMessage', serverId: 'tooling-replaced', json: 'other' });
  await start;

  expect(onMessage.mock.calls).toEqual([['own']]);
});

test('the foreground service is held until the last task settles, even by failing', async () => {
  const { javaRuntime, nativeModule } = createRuntime();

  const clone = javaRuntime.runForegroundTask('clone', async () => {
    await javaRuntime.runForegroundTask('resolve', async () => {});
    expect(nativeModule.setForegroundTask).toHaveBeenLastCalledWith('clone');
    throw new Error('offline');
  });

  await expect(clone).rejects.toThrow('offline');
  expect(nativeModule.setForegroundTask).toHaveBeenLastCalledWith(null);
});
