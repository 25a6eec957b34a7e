import { Emitter } from '@/lib/Emitter';
import type { ForegroundTaskKind, JavaRuntime, ProcessEvent, ProcessRecord } from '../javaRuntime';
import { convertRejection } from './convertRejection';
import type { ProcessModule } from './runtimeModule';
import { startServer } from './startServer';

export function createJavaRuntime(module: ProcessModule): JavaRuntime {
  const processEvents = new Emitter<ProcessEvent>();
  const extractionProgress = new Emitter<number>();
  const foregroundTasks: ForegroundTaskKind[] = [];

  // A result can arrive after an event that supersedes it, so results defer to the last event.
  const reportedRecords = new Map<string, ProcessRecord>();
  const getNewestRecord = (record: ProcessRecord): ProcessRecord =>
    reportedRecords.get(record.id) ?? record;

  module.addListener('onEvent', (event) => {
    switch (event.type) {
      case 'changed':
        reportedRecords.set(event.record.id, event.record);
        return processEvents.emit(event);
      case 'removed':
        reportedRecords.delete(event.processId);
        return processEvents.emit(event);
      case 'output':
        return processEvents.emit(event);
      case 'extractionProgress':
        return extractionProgress.emit(event.fraction);
    }
  });

  return {
    directories: module.getDirectories(),
    prepare: (onProgress) => {
      const unsubscribe = onProgress && extractionProgress.subscribe(onProgress);
      return convertRejection(module.prepare()).finally(() => unsubscribe?.());
    },
    startServer: (name, options) => startServer(module, name, options),

    startProgram: ({ temporaryDirectory = null, metadata = {}, ...request }) =>
      convertRejection(module.startProgram({ ...request, temporaryDirectory, metadata })).then(
        getNewestRecord,
      ),
    stopProgram: (processId) => convertRejection(module.stopProgram(processId)),
    writeInput: (processId, text) => convertRejection(module.writeInput(processId, text)),
    closeInput: (processId) => convertRejection(module.closeInput(processId)),
    readOutput: (
      processId,
      { cursor, untilCursor = Number.MAX_SAFE_INTEGER, maxBytes, skipToTail = false },
    ) => convertRejection(module.readOutput(processId, cursor, untilCursor, maxBytes, skipToTail)),
    listProcesses: async () =>
      (await convertRejection(module.listProcesses())).map(getNewestRecord),
    removeProcess: (processId) => convertRejection(module.removeProcess(processId)),
    subscribe: (listener) => processEvents.subscribe(listener),

    setNotificationTexts: (texts) => module.setNotificationTexts(texts),
    runForegroundTask: async (kind, task) => {
      foregroundTasks.push(kind);
      module.setForegroundTask(foregroundTasks[0]);
      try {
        return await task();
      } finally {
        foregroundTasks.splice(foregroundTasks.indexOf(kind), 1);
        module.setForegroundTask(foregroundTasks[0] ?? null);
      }
    },
  };
}
