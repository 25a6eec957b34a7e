import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

const BUNDLE_NAME = 'index.android.bundle';
const ERROR_CLASS_NAME = /^[A-Za-z ]{0,40}(Error|Exception|Violation)$/;

/**
 * Rebuilds a crash event from an allowlist, because messages, breadcrumbs and contexts can hold
 * source code, file paths, tokens and program output. Returns null for any other event.
 * `CrashEventFilter.java` does the same for native events.
 */
export function buildCrashEvent(event: ErrorEvent): ErrorEvent | null {
  const exceptions = event.exception?.values ?? [];
  if (!exceptions.some(({ mechanism }) => mechanism?.handled === false)) return null;
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    tags: { locale: event.tags?.locale },
    exception: { values: exceptions.map(copyException) },
  };
}

function copyException({ type = '', mechanism, stacktrace }: Exception): Exception {
  // The SDK parses `error.stack`, which starts with the message, so a line of a message can become
  // a frame. Only frames in the app's bundle are certain to be real.
  const frames = stacktrace?.frames?.filter((frame) => frame.filename?.endsWith(BUNDLE_NAME));
  return {
    type: ERROR_CLASS_NAME.test(type) ? type : 'Error',
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: frames && { frames: frames.map(copyFrame) },
  };
}

function copyFrame(frame: StackFrame): StackFrame {
  return {
    filename: `app:///${BUNDLE_NAME}`,
    function: frame.function,
    lineno: frame.lineno,
    // Hermes reports a 0-based bytecode offset, and Sentry expects a 1-based column.
    colno: frame.colno === undefined ? undefined : frame.colno + 1,
    in_app: true,
  };
}
