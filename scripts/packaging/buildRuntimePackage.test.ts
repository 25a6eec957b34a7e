import { lstatSync, readdirSync, realpathSync } from 'node:fs';
import path from 'node:path';
import { buildMavenCommand } from '@/lib/maven/mavenCommand';
import { startNodeRuntime } from '../../dev/services/nodeRuntime';
import { createDeb, startAptRepository } from '../../test/packaging/aptRepository';
import { createTemporaryDirectory, writeFiles } from '../../test/support/files';
import { runProgram, runSourceProgram } from '../../test/support/testRuntime';
import { compileWithNewServer } from '../../test/support/toolingProcess';
import { getJdkCommand, runCommand } from '../support/commands';
import { buildRuntimePackage } from './buildRuntimePackage';
import { copyResolvingLinks, createZip } from './fileTrees';
import { fetchPackages } from './packageRepository';
import { ANDROID_TARGET } from './runtimeTarget';

const LINUX_TARGET = {
  ...ANDROID_TARGET,
  packageNames: ['openjdk-21', 'openjdk-21-source'],
  systemLibraries: [
    ...['ld-linux-aarch64.so.1', 'ld-linux-x86-64.so.2', 'libc.so.6', 'libdl.so.2', 'libm.so.6'],
    ...['libgcc_s.so.1', 'libpthread.so.0', 'librt.so.1', 'libstdc++.so.6', 'libz.so.1'],
  ],
  pageSizeBytes: 4096,
};

/** The part of a JDK that needs no desktop library. */
const JDK_FILES = [
  ...[
    'bin/java',
    'conf/security',
    'conf/logging.properties',
    'legal/java.base/ASSEMBLY_EXCEPTION',
    'release',
  ],
  ...[
    'classlist',
    'ct.sym',
    'jspawnhelper',
    'jvm.cfg',
    'modules',
    'security/cacerts',
    'server/libjvm.so',
    'tzdb.dat',
  ].map((name) => `lib/${name}`),
  ...['java', 'jimage', 'jli', 'net', 'nio', 'verify', 'zip'].map((name) => `lib/lib${name}.so`),
];

function createJdkDebs(javaHome: string) {
  const [jdkRoot, sourceRoot, sources] = Array.from({ length: 3 }, createTemporaryDirectory);
  for (const file of JDK_FILES) {
    copyResolvingLinks(
      realpathSync(`${javaHome}/${file}`),
      `${jdkRoot}/${LINUX_TARGET.javaHomePath}/${file}`,
    );
  }
  writeFiles(sources, { 'java.base/java/lang/String.java': '', 'java.base/sun/Internal.java': '' });
  createZip(sources, `${sourceRoot}/${LINUX_TARGET.javaHomePath}/lib/src.zip`);
  return {
    'openjdk-21': createDeb(jdkRoot),
    'openjdk-21-source': createDeb(sourceRoot, ['--gzip']),
  };
}

/** Only on Linux is the workstation's JDK made of ELF files, as the phone's is. */
const describeOnLinux = process.platform === 'linux' ? describe : describe.skip;

describeOnLinux("a package of the workstation's JDK", () => {
  let workstation;
  let packaged;
  let runtime;

  beforeAll(async () => {
    workstation = await startNodeRuntime();
    const { javaHome, toolingJar, mavenHome, directories } =
      await workstation.javaRuntime.prepare();
    const { options } = await startAptRepository(createJdkDebs(javaHome));
    const debFiles = await fetchPackages(LINUX_TARGET.packageNames, options);
    buildRuntimePackage(
      { target: LINUX_TARGET, debFiles, toolingJar, mavenHome },
      directories.cache,
    );

    packaged = await startNodeRuntime({ packageDirectory: directories.cache });
    runtime = await packaged.javaRuntime.prepare();
  }, 300_000);

  afterAll(async () => {
    await packaged?.dispose();
    await workstation?.dispose();
  });

  test('extracts to a home in which no file is executable', () => {
    const executableFiles = readdirSync(runtime.javaHome, { recursive: true }).filter((file) => {
      const stats = lstatSync(path.join(runtime.javaHome, file));
      return stats.isFile() && (stats.mode & 0o111) !== 0;
    });

    expect(executableFiles).toEqual([]);
  });

  test('compiles at level 9 and runs through the renamed launcher', async () => {
    const { javaRuntime } = packaged;
    const project = `${runtime.directories.projects}/hello`;
    writeFiles(project, {
      'src/Main.java':
        'class Main { public static void main(String[] args) { System.out.print(ProcessHandle.current().info().command().get()); } }',
    });

    await compileWithNewServer(javaRuntime, project);

    expect(await runProgram(javaRuntime, ['-cp', `${project}/build/classes`, 'Main'])).toMatch(
      /\/jniLibs\/arm64-v8a\/libjavalauncher\.so$/,
    );
  });

  test('lets a program start another JVM, as Maven does for tests', async () => {
    const statements =
      'new ProcessBuilder(System.getProperty("java.home") + "/bin/java", "-version").inheritIO().start().waitFor();';

    expect(await runSourceProgram(packaged.javaRuntime, statements)).toContain('Server VM');
  });

  test('includes a Maven that starts', async () => {
    const command = buildMavenCommand(runtime.mavenHome, '.', ['--version']);

    const output = await runProgram(packaged.javaRuntime, command);

    expect(output).toContain(`Maven home: ${runtime.mavenHome}`);
  });

  test('keeps only the sources of the public API', () => {
    const entries = runCommand(getJdkCommand('jar'), [
      '--list',
      '--file',
      `${runtime.javaHome}/lib/src.zip`,
    ]);

    expect(entries.match(/^.*\.java$/gm)).toEqual(['java.base/java/lang/String.java']);
  });

  test.each(['program', 'tooling'])('creates a CDS archive that a %s JVM accepts', async (kind) => {
    await packaged.createCdsArchives();

    const javaArguments = [
      '-Xshare:on',
      '-XX:+PrintCommandLineFlags',
      '-cp',
      runtime.toolingJar,
      '-version',
    ];
    expect(await runProgram(packaged.javaRuntime, javaArguments, { kind })).toMatch(
      /SharedArchiveFile.*Server VM.*sharing/s,
    );
  });
});
