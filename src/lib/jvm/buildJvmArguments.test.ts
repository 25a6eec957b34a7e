import { runSourceProgram, startTestRuntime } from '../../../test/support/testRuntime';
import { buildJvmArguments } from './buildJvmArguments';

test.each(['en', 'es-419'])('a program reads 3.5 as a decimal in the locale %s', async (locale) => {
  const { javaRuntime } = await startTestRuntime();
  const statements =
    'System.out.print(java.util.Locale.getDefault().toLanguageTag() + " " + new java.util.Scanner("3.5").nextDouble());';

  const output = await runSourceProgram(javaRuntime, statements, { locale });

  expect(output).toMatch(new RegExp(`^${locale}\\S* 3\\.5$`));
});

test('the heap limit reaches the JVM', async () => {
  const { javaRuntime } = await startTestRuntime();
  const statements = 'System.out.print(new byte[100 << 20].length);';

  expect(await runSourceProgram(javaRuntime, statements, { heapMb: 64 })).toContain(
    'OutOfMemoryError',
  );
  expect(await runSourceProgram(javaRuntime, statements, { heapMb: 256 })).toBe('104857600');
});

test("a program's home and temporary directories are the app's", async () => {
  const { javaRuntime } = await startTestRuntime();
  const { home, temporary } = javaRuntime.directories;
  const statements =
    'System.out.print(System.getProperty("user.home") + " " + System.getProperty("java.io.tmpdir"));';

  expect(await runSourceProgram(javaRuntime, statements)).toBe(`${home} ${temporary}`);
});

test.each([
  ['program', 'program.jsa'],
  ['maven', 'program.jsa'],
  ['tooling', 'server.jsa'],
  ['clone', 'server.jsa'],
  ['jshell', 'server.jsa'],
])('a %s JVM starts from %s', (kind, archive) => {
  const runtime = {
    directories: {},
    programCdsArchive: 'program.jsa',
    serverCdsArchive: 'server.jsa',
  };

  expect(buildJvmArguments(runtime, { kind, locale: 'en', heapMb: 128 })).toContain(
    `-XX:SharedArchiveFile=${archive}`,
  );
});

test("a JVM keeps the JDK's default archive until the app's exists", () => {
  const runtime = { directories: {}, serverCdsArchive: null };

  expect(buildJvmArguments(runtime, { kind: 'tooling', locale: 'en' }).join()).not.toContain(
    'SharedArchiveFile',
  );
});
