import { requireNativeModule } from 'expo';
import type { JavaRuntime } from '../javaRuntime';
import { createJavaRuntime } from '../runtime/createJavaRuntime';
import type { ProcessModule } from '../runtime/runtimeModule';

interface NativeRuntimeModule extends ProcessModule {
  /** Logs a failure and resolves, since JVMs also start without an archive. */
  createCdsArchives(): Promise<void>;
}

export function createDeviceJavaRuntime(): JavaRuntime {
  const nativeModule = requireNativeModule<NativeRuntimeModule>('JavaRuntime');
  const javaRuntime = createJavaRuntime(nativeModule);
  let cdsCreation: Promise<void> | undefined;

  return {
    ...javaRuntime,
    prepare: async (onProgress) => {
      const runtime = await javaRuntime.prepare(onProgress);
      // Once per launch, in the background, so that the first Run does not wait for it.
      cdsCreation ??= nativeModule.createCdsArchives();
      return runtime;
    },
  };
}
