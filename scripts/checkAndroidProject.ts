/** Checks everything about the Android build that needs no Android SDK. */
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { listFiles } from './packaging/fileTrees';
import { REPOSITORY_ROOT, runCommand, runScript } from './support/commands';

const MODULE_SOURCES = 'modules/java-runtime/android/src/main';

const EXPECTED_PREBUILD_CONTENT = {
  'android/gradle.properties': [
    'android.minSdkVersion=28',
    'expo.useLegacyPackaging=true',
    'reactNativeArchitectures=arm64-v8a\n',
  ],
  'android/app/build.gradle': ["findProperty('expo.useLegacyPackaging')"],
  'android/app/src/main/AndroidManifest.xml': [
    'android:largeHeap="true"',
    'android:supportsRtl="false"',
    'android:hasFragileUserData="true"',
    '|navigation',
    '"android.permission.SYSTEM_ALERT_WINDOW" tools:node="remove"',
    // The notification's deep link must reach the activity that is already running.
    'android:scheme="cortado"',
    'android:launchMode="singleTask"',
  ],
};

interface AutolinkedModule {
  packageName: string;
  projects: { modules: { classifier: string }[] }[];
}

/** Works on a copy, because prebuild replaces `android/` and edits package.json. */
function checkPrebuild(workDirectory: string): void {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(path.join(REPOSITORY_ROOT, name), path.join(workDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(workDirectory, 'node_modules'));
  runCommand('npx', ['expo', 'prebuild', '--platform', 'android', '--no-install'], workDirectory);

  for (const [file, expectedTexts] of Object.entries(EXPECTED_PREBUILD_CONTENT)) {
    const content = readFileSync(path.join(workDirectory, file), 'utf8');
    expectedTexts.forEach((text) => assert(content.includes(text), `${file} lacks ${text}`));
  }
}

function checkAutolinking(): void {
  const output = runCommand('npx', [
    'expo-modules-autolinking',
    'resolve',
    '--platform',
    'android',
    '--json',
  ]);
  const modules: AutolinkedModule[] = JSON.parse(output).modules;
  const runtimeModule = modules.find(({ packageName }) => packageName === 'java-runtime');
  assert(runtimeModule, 'Autolinking did not find modules/java-runtime');

  const classNames = [
    ...runtimeModule.projects[0].modules.map(({ classifier }) => classifier),
    ...(readRepositoryFile(`${MODULE_SOURCES}/AndroidManifest.xml`).match(
      /dev\.cortado\.[\w.]+/g,
    ) ?? []),
  ];
  for (const className of classNames) {
    const source = path.join(REPOSITORY_ROOT, MODULE_SOURCES, 'java', ...className.split('.'));
    assert(existsSync(`${source}.kt`), `${className} is registered but has no source file`);
  }
}

/** The native crash filter is tested with Maven's copy of Sentry, and runs with Gradle's. */
function checkSentryVersion(): void {
  const gradleBuild = readRepositoryFile('node_modules/@sentry/react-native/android/build.gradle');
  const appVersion = /io\.sentry:sentry-android:([\d.]+)/.exec(gradleBuild)?.[1];
  const pom = readRepositoryFile('modules/java-runtime/pom.xml');
  const testVersion = /<artifactId>sentry<\/artifactId>\s*<version>([\d.]+)/.exec(pom)?.[1];
  assert(
    appVersion && appVersion === testVersion,
    `The app has Sentry ${appVersion}, but modules/java-runtime/pom.xml has ${testVersion}`,
  );
}

function checkBundle(outputDirectory: string): void {
  // The Hermes compiler has no build for Linux on Arm.
  const bytecodeOptions =
    process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  runCommand('npx', [
    'expo',
    'export',
    '--platform',
    'android',
    '--source-maps',
    '--output-dir',
    outputDirectory,
    ...bytecodeOptions,
  ]);
  const sourceMap = listFiles(outputDirectory).find((file) => file.endsWith('.map'));
  assert(sourceMap, 'The export has no source map');

  const sources: string[] = JSON.parse(
    readFileSync(path.join(outputDirectory, sourceMap), 'utf8'),
  ).sources;
  assert(
    sources.includes('/src/api/device/javaRuntime.ts'),
    'The bundle lacks the device services',
  );
  const forbiddenSources = sources.filter((source) =>
    /^\/(dev|test|e2e|bench|scripts|node_modules\/react-native-web)\//.test(source),
  );
  assert(forbiddenSources.length === 0, `The bundle contains ${forbiddenSources.join(', ')}`);
}

function readRepositoryFile(file: string): string {
  return readFileSync(path.join(REPOSITORY_ROOT, file), 'utf8');
}

runScript(() => {
  Object.assign(process.env, { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' });
  const workDirectory = mkdtempSync(path.join(tmpdir(), 'cortado-android-'));
  try {
    checkPrebuild(path.join(workDirectory, 'prebuild'));
    checkAutolinking();
    checkSentryVersion();
    checkBundle(path.join(workDirectory, 'export'));
  } finally {
    rmSync(workDirectory, { recursive: true, force: true });
  }
  console.log('Prebuild, autolinking and the Android bundle are as expected.');
});
