import { spawnSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { createTemporaryDirectory } from '../test/support/files';

/** Starts the preview with a PATH that holds at most a `javac` that prints `javacVersion`. */
function startPreview(javacVersion: string | null) {
  const directory = createTemporaryDirectory();
  if (javacVersion) {
    writeFileSync(`${directory}/javac`, `#!/bin/sh\necho javac ${javacVersion}\n`, { mode: 0o755 });
  }
  return spawnSync(process.execPath, ['--import', 'tsx', 'dev/start.ts'], {
    env: { PATH: directory },
    encoding: 'utf8',
  });
}

test.each([
  [null, 'Cortado needs a JDK, version 17 or later: javac was not found.\n'],
  ['11.0.2', 'Cortado needs a JDK, version 17 or later: found javac 11.0.2.\n'],
  ['21.0.8', 'Cortado needs Maven: mvn was not found on PATH.\n'],
])(
  'with javac %s and no Maven, stops with one line that names the tool',
  (javacVersion, stderr) => {
    expect(startPreview(javacVersion)).toMatchObject({ status: 1, stdout: '', stderr });
  },
);
