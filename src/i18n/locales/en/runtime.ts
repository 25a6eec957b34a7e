export const runtime = {
  errors: {
    FILE_ACCESS_DENIED: 'Cortado does not have permission to use {{name}}.',
    FILE_BINARY: '{{name}} is binary or in an unknown encoding. Cortado edits UTF-8 text.',
    FILE_CHANGED_ON_DISK: '{{name}} was changed outside the editor.',
    FILE_EXISTS: '{{name}} already exists.',
    FILE_IO_FAILED: 'A file could not be read or written: {{message}}',
    FILE_NOT_FOUND: '{{name}} no longer exists.',
    FILE_NOT_UTF8: '{{name}} is not valid UTF-8 text.',
    FILE_NOT_WINDOWS_1252: '{{name}} is neither UTF-8 nor Windows-1252 text.',
    FILE_TOO_LARGE: '{{name}} is larger than 64 MB, the most that the editor can open.',
    FILE_UTF16: '{{name}} is UTF-16 text. Open it to convert it.',
    LOW_STORAGE: 'Your phone is low on storage. Free up some space and try again.',
    PROCESS_INPUT_CLOSED: 'This program no longer accepts input.',
    PROCESS_LIMIT_REACHED: 'Stop a process first',
    PROCESS_NOT_FOUND: 'This process is no longer in the list.',
    PROCESS_START_FAILED: 'Java could not start: {{message}}',
    PROCESS_STILL_RUNNING: 'Stop this process before you remove it.',
    RUNTIME_UNAVAILABLE: 'Java could not be set up on this phone: {{message}}',
    TEXT_CONTAINS_NUL:
      '{{name}} cannot be saved because it contains an invisible null character. Undo your last paste.',
  },
};
