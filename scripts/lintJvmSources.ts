/** Checks all Java with google-java-format and all Kotlin with ktlint. `--fix` rewrites them. */
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { REPOSITORY_ROOT, getJdkCommand, runCommand, runScript } from './support/commands';
import { fetchMavenArtifact } from './support/mavenArtifacts';

const LINTERS = [
  {
    // The last release that runs on JDK 17.
    artifact: 'com.google.googlejavaformat:google-java-format:1.28.0:jar:all-deps',
    pathspec: '*.java',
    checkOptions: ['--dry-run', '--set-exit-if-changed'],
    fixOptions: ['--replace'],
  },
  {
    artifact: 'com.pinterest.ktlint:ktlint-cli:1.8.0:jar:all',
    pathspec: '*.kt',
    checkOptions: ['--relative'],
    fixOptions: ['--relative', '--format'],
  },
];

/** These hold test inputs, which are often malformed on purpose. */
const EXCLUDED_PATHSPECS = [':!*/resources/*', ':!*/fixtures/*'];

function listSourceFiles(pathspec: string): string[] {
  const output = runCommand('git', [
    'ls-files',
    '-z',
    '--cached',
    '--others',
    '--exclude-standard',
    '--',
    pathspec,
    ...EXCLUDED_PATHSPECS,
  ]);
  return output
    .split('\0')
    .filter((file) => file !== '' && existsSync(path.join(REPOSITORY_ROOT, file)));
}

runScript(() => {
  const { fix } = parseArgs({ options: { fix: { type: 'boolean' } } }).values;
  if (!fix) console.log('Checking Java and Kotlin formatting. `npm run format` corrects it.');
  for (const { artifact, pathspec, checkOptions, fixOptions } of LINTERS) {
    runCommand(getJdkCommand('java'), [
      // The run is too short to repay the optimizing compiler.
      '-XX:TieredStopAtLevel=1',
      '-jar',
      fetchMavenArtifact(artifact),
      ...(fix ? fixOptions : checkOptions),
      ...listSourceFiles(pathspec),
    ]);
  }
});
