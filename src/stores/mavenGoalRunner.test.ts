import { openBuildProject } from '../../test/support/buildProject';
import { JUNIT_VERSION } from '../../test/support/mavenRepository';
import { writeFiles } from '../../test/support/files';
import { renderPom } from '../../test/support/pom';
import { getLastProcess, waitForExit } from '../../test/support/programs';
import { waitUntil } from '../../test/support/waitUntil';
import { createMavenGoalRunner } from './mavenGoalRunner';

test('runs Maven in the build root, and shares its downloads with the build', async () => {
  const parent = `<parent><groupId>org.junit</groupId><artifactId>junit-bom</artifactId><version>${JUNIT_VERSION}</version></parent>`;
  const { container, getBuild } = await openBuildProject(
    { 'complete/pom.xml': renderPom(parent) },
    { buildType: 'maven', buildRoot: 'complete' },
  );

  await container.get(createMavenGoalRunner).runGoals('validate');
  const process = await waitForExit(container, getLastProcess(container));

  expect(process).toMatchObject({
    mainClass: 'mvn validate',
    output: expect.stringContaining('BUILD SUCCESS'),
  });
  expect((await getBuild().waitUntilConfigured()).missingArtifacts).toEqual([]);
});

test('adds the sources in target/generated-sources to the model when a goal ends', async () => {
  const { container, project, getBuild } = await openBuildProject(
    { 'pom.xml': renderPom() },
    { buildType: 'maven' },
  );
  writeFiles(project.rootPath, {
    'target/generated-sources/antlr4/Parser.java': 'class Parser {}',
  });

  await container.get(createMavenGoalRunner).runGoals('--version');

  expect(await waitUntil(() => getBuild().model?.modules[0].sourceRoots[1])).toBe(
    'target/generated-sources/antlr4',
  );
});
