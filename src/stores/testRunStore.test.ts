import { countTests } from '@/lib/testing/testTree';
import { JUNIT_VERSION, startMavenRepository } from '../../test/support/mavenRepository';
import { renderDependencies, renderPom } from '../../test/support/pom';
import { openRunnableProject, replaceBuffer } from '../../test/support/programs';
import { waitUntil } from '../../test/support/waitUntil';
import { createResolveStore } from './resolveStore';
import { createTestRunStore } from './testRunStore';

const GRADE_PATH = 'src/main/java/Grade.java';

async function openUnresolvedProject(testMethods: string) {
  const { container } = await openRunnableProject(
    {
      'pom.xml': renderPom(
        renderDependencies(`org.junit.jupiter:junit-jupiter-api:${JUNIT_VERSION}:test`),
      ),
      [GRADE_PATH]: 'class Grade { static int getMaximum() { return 9; } }',
      'src/test/java/GradeTest.java': `import org.junit.jupiter.api.*; class GradeTest { ${testMethods} }`,
    },
    { buildType: 'maven' },
  );
  return { container, getState: container.get(createTestRunStore).getState };
}

async function openProject(testMethods: string) {
  const { container, getState } = await openUnresolvedProject(testMethods);
  await startMavenRepository(container.services.javaRuntime.directories.home);
  await container.get(createResolveStore).getState().resolveDependencies();
  return { container, getState };
}

test('reruns only the failed test, against the edited code', async () => {
  const { container, getState } = await openProject(`
    @Test void passes() {}
    @Test void hasMaximum() { Assertions.assertEquals(10, Grade.getMaximum()); }`);
  await getState().runTests({});
  expect(countTests(getState().tree)).toMatchObject({ passed: 1, failed: 1 });

  await replaceBuffer(
    container,
    GRADE_PATH,
    'class Grade { static int getMaximum() { return 10; } }',
  );
  await getState().rerunFailedTests();

  const tests = [...getState().tree.values()].filter(({ isTest }) => isTest === 'true');
  expect(tests).toMatchObject([{ methodName: 'hasMaximum', status: 'passed' }]);
});

test('reports a run that a test ended with System.exit(0)', async () => {
  const { getState } = await openProject('@Test void exits() { System.exit(0); }');

  await getState().runTests({});

  expect(getState().runError?.code).toBe('TEST_RUN_INCOMPLETE');
});

test('stops an endless test', async () => {
  const { getState } = await openProject(
    '@Test void blocks() throws Exception { Thread.currentThread().join(); }',
  );
  const run = getState().runTests({});
  await waitUntil(() => countTests(getState().tree).running);

  getState().stopTests();
  await run;

  expect(getState()).toMatchObject({ phase: 'idle', runError: { code: 'TEST_RUN_STOPPED' } });
});

test('names the test dependencies that are not resolved', async () => {
  const { getState } = await openUnresolvedProject('@Test void passes() {}');

  await getState().runTests({});

  expect(getState().runError?.details.coordinates).toContain('junit-jupiter-api');
});
