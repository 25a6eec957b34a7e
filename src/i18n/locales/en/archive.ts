export const archive = {
  import: {
    title: 'Import ZIP',
    reading: 'Reading the ZIP…',
    nameTitle: 'Name this project',
    nameTaken: 'You already have a project named {{name}}.',
    confirm: 'Import',
    failed: 'The ZIP was not imported',
    chooseFile: 'Choose a file',
  },
  export: {
    title: 'Export ZIP',
    pending: 'Exporting {{name}}…',
    done_one: 'Saved {{fileName}} with {{count}} file',
    done_other: 'Saved {{fileName}} with {{count, number}} files',
  },
  errors: {
    ARCHIVE_COPY_FAILED: 'The ZIP could not be copied. Try another location.',
    ARCHIVE_DUPLICATE_ENTRY: 'This ZIP has two entries named {{name}}.',
    ARCHIVE_EMPTY: 'This ZIP has no files.',
    ARCHIVE_INVALID: 'This file is damaged or is not a ZIP. Download it again.',
    ARCHIVE_NAME_ENCODING:
      'The file name {{name}} is in an unknown encoding. Create the ZIP again with UTF-8 names.',
    ARCHIVE_TOO_LARGE:
      'A ZIP can hold at most {{maxMegabytes, number}} MB and {{maxEntryCount, number}} files.',
    ARCHIVE_UNSAFE_ENTRY: 'This ZIP would write {{name}} outside the project.',
    ARCHIVE_UNSUPPORTED:
      'This ZIP has a password or an unusual compression method. Create it again without them.',
  },
};
