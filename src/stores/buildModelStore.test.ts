import { readFileSync } from 'node:fs';
import path from 'node:path';
import { renderProjectFiles } from '@/lib/projects/templates';
import {
  GSON,
  GSON_JAR_PATH,
  GSON_POM,
  GSON_PROGRAM,
  openBuildProject,
} from '../../test/support/buildProject';
import { writeFiles } from '../../test/support/files';
import { GSON_VERSION, JUNIT_VERSION, LOCAL_REPOSITORY } from '../../test/support/mavenRepository';
import { renderPom } from '../../test/support/pom';
import { renderProgram } from '../../test/support/programs';
import { waitUntil } from '../../test/support/waitUntil';
import { createProjectsStore } from './projectsStore';

const MAVEN = { buildType: 'maven' } as const;
const GRADLE = { buildType: 'gradle' } as const;

describe('a plain project', () => {
  test('compiles and runs with a jar that is copied into lib while it is open', async () => {
    const { project, getBuild, runToExit } = await openBuildProject(
      { 'src/Main.java': GSON_PROGRAM },
      {},
    );

    writeFiles(project.rootPath, {
      'lib/curso.jar': readFileSync(path.join(LOCAL_REPOSITORY, GSON_JAR_PATH)),
    });
    await waitUntil(() => getBuild().model?.modules[0].compileClassPath.length);

    expect(await runToExit()).toMatchObject({ exitCode: 0, output: '[1]' });
  });

  test('runs when its packages start at the project root', async () => {
    const source = `package org.app;\n${renderProgram('System.out.print("Hi");')}`;
    const { runToExit } = await openBuildProject(
      { 'org/app/Main.java': source },
      { mainClass: 'org.app.Main' },
    );

    expect(await runToExit()).toMatchObject({ output: 'Hi' });
  });
});

describe('a Maven project', () => {
  test('fails the build with the coordinates of a library that is not in the cache', async () => {
    const { runToExit, getDiagnostics, repository } = await openBuildProject(
      { 'pom.xml': GSON_POM },
      MAVEN,
    );

    await expect(runToExit()).rejects.toMatchObject({
      code: 'MISSING_ARTIFACTS',
      details: { coordinates: GSON },
    });
    expect(getDiagnostics()).toMatchObject([
      { code: 'MISSING_ARTIFACT', path: 'pom.xml', line: 6 },
    ]);
    expect(repository.requestedPaths).toEqual([]);
  });

  test('reflects a POM that was saved just before the build', async () => {
    const { project, getBuild, getDiagnostics } = await openBuildProject(
      { 'pom.xml': renderPom() },
      MAVEN,
    );
    await getBuild().waitUntilConfigured();

    writeFiles(project.rootPath, { 'pom.xml': renderPom('<name></nome>') });

    await expect(getBuild().waitUntilConfigured()).rejects.toMatchObject({
      code: 'BUILD_FILE_INVALID',
    });
    expect(getDiagnostics()).toMatchObject([{ severity: 'error', path: 'pom.xml', line: 6 }]);
  });

  test('runs a module that requires Gson, offline once it is resolved', async () => {
    const { container, getResolve, getDiagnostics, runToExit } = await openBuildProject(
      {
        'pom.xml': GSON_POM,
        'src/main/java/module-info.java': 'module app { requires com.google.gson; }',
        'src/main/java/app/Main.java': `package app;\n${GSON_PROGRAM}`,
      },
      { ...MAVEN, mainClass: 'app.Main' },
    );

    await getResolve().resolveDependencies();
    container.services.networkMonitor.setOnline(false);

    expect(await runToExit()).toMatchObject({ output: '[1]' });
    expect(getDiagnostics()).toEqual([]);
  });

  test('loads another model when the build root changes', async () => {
    const { container, project, getBuild } = await openBuildProject(
      { 'complete/pom.xml': renderPom(), 'initial/pom.xml': renderPom() },
      { ...MAVEN, buildRoot: 'complete' },
    );

    await container
      .get(createProjectsStore)
      .getState()
      .updateProject(project.id, { buildRoot: 'initial' });

    expect((await getBuild().waitUntilConfigured()).modules).toMatchObject([
      { sourceRoots: ['initial/src/main/java'] },
    ]);
  });
});

describe('a Gradle project', () => {
  test('runs the app of a Kotlin DSL build with an included project and a catalog', async () => {
    const { getResolve, getDiagnostics, runToExit } = await openBuildProject(
      {
        'settings.gradle.kts': `
          plugins { id("org.gradle.toolchains.foojay-resolver-convention") version "0.8.0" }
          rootProject.name = "sample"
          include("app")`,
        'gradle/libs.versions.toml': `
          [versions]
          gson = "${GSON_VERSION}"
          [libraries]
          gson = { module = "com.google.code.gson:gson", version.ref = "gson" }
          junit-jupiter = "org.junit.jupiter:junit-jupiter:${JUNIT_VERSION}"`,
        'app/build.gradle.kts': `
          plugins { application }
          repositories { mavenCentral() }
          dependencies {
            testImplementation(libs.junit.jupiter)
            testRuntimeOnly("org.junit.platform:junit-platform-launcher")
            implementation(libs.gson)
          }
          java { toolchain { languageVersion = JavaLanguageVersion.of(21) } }
          application { mainClass = "Main" }
          tasks.named<Test>("test") { useJUnitPlatform() }`,
        'app/src/main/java/Main.java': GSON_PROGRAM,
      },
      { ...GRADLE, mainClass: null },
    );

    await getResolve().resolveDependencies();

    expect(await runToExit()).toMatchObject({ output: '[1]' });
    expect(getDiagnostics()).toEqual([]);
  });

  test('gives a catalog entry without a version that of the platform', async () => {
    const { getBuild, getResolve } = await openBuildProject(
      {
        'gradle/libs.versions.toml': `
          [libraries]
          junit-bom = "org.junit:junit-bom:${JUNIT_VERSION}"
          junit-jupiter = { module = "org.junit.jupiter:junit-jupiter" }`,
        'build.gradle': `dependencies {
          testImplementation platform(libs.junit.bom)
          testImplementation libs.junit.jupiter
        }`,
      },
      GRADLE,
    );

    await getResolve().resolveDependencies();

    expect(getBuild().model?.dependencies).toMatchObject([
      { version: JUNIT_VERSION, resolved: true },
    ]);
  });

  test('puts a jar of the project on the class path', async () => {
    const { project, getBuild } = await openBuildProject(
      {
        'build.gradle': `dependencies { api files('mi librería (1).jar') }`,
        'mi librería (1).jar': '',
      },
      GRADLE,
    );

    expect((await getBuild().waitUntilConfigured()).modules).toMatchObject([
      { compileClassPath: [`${project.rootPath}/mi librería (1).jar`] },
    ]);
  });

  test('reloads the model when another app changes the build file', async () => {
    const { project, getBuild } = await openBuildProject({ 'build.gradle': '' }, GRADLE);

    writeFiles(project.rootPath, { 'build.gradle': 'sourceCompatibility = 17' });

    expect(await waitUntil(() => getBuild().model?.declaredLanguageLevel)).toBe(17);
  });
});

test.each(['maven', 'gradle'] as const)(
  'reads the %s template with no problem',
  async (buildType) => {
    const files = renderProjectFiles(
      { name: 'sample', buildType, basePackage: 'app', mainClassName: 'Main' },
      4,
    );

    const { getBuild } = await openBuildProject(
      Object.fromEntries(files.map(({ path, text }) => [path, text])),
      { buildType },
    );

    expect(getBuild().model).toMatchObject({
      mainClass: 'app.Main',
      declaredLanguageLevel: 9,
      problems: [],
      missingArtifacts: [],
    });
  },
);
