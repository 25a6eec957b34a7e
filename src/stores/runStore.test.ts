import { readFileSync, readdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import {
  TICKING_STATEMENTS,
  getLastProcess,
  openRunnableProject,
  renderProgram,
  replaceBuffer,
  runProject,
  waitForExit,
  waitForOutput,
} from '../../test/support/programs';
import { renderPom } from '../../test/support/pom';
import { addTestProject, createTestContainer } from '../../test/support/testContainer';
import { waitUntil } from '../../test/support/waitUntil';
import { createCompileStore } from './compileStore';
import type { AppContainer } from './container';
import { createDiagnosticsStore } from './diagnosticsStore';
import { createFilesStore } from './filesStore';
import { createPanelStore } from './panelStore';
import { createProcessStore } from './processStore';
import { createRunStore } from './runStore';
import { createWorkspaceStore } from './workspaceStore';

const MAIN_PATH = 'src/Main.java';
const BROKEN_PROGRAM = renderProgram('int total = 0');

function renderPrintingProgram(expression: string, className?: string) {
  return renderProgram(`System.out.print(${expression});`, className);
}

function getRunState(container: AppContainer) {
  return container.get(createRunStore).getState();
}

async function runToEnd(container: AppContainer) {
  return waitForExit(container, await runProject(container));
}

describe('errors', () => {
  test('refuses to run a project with an error, and opens Problems', async () => {
    const { container } = await openRunnableProject({ [MAIN_PATH]: BROKEN_PROGRAM });

    await expect(runProject(container)).rejects.toMatchObject({ code: 'COMPILATION_FAILED' });

    expect(container.get(createPanelStore).getState()).toMatchObject({
      activeTab: 'problems',
      position: 'half',
    });
  });

  test('runs an unsaved fix of the last error while that error is still listed', async () => {
    const { container } = await openRunnableProject({ [MAIN_PATH]: BROKEN_PROGRAM });
    await waitUntil(() => container.get(createDiagnosticsStore).getState().errorCount);
    await replaceBuffer(container, MAIN_PATH, renderPrintingProgram('"fixed"'));

    expect(await runToEnd(container)).toMatchObject({ output: 'fixed' });
  });

  test('runs no stale class after its source is deleted', async () => {
    const { container, project } = await openRunnableProject({
      [MAIN_PATH]: renderPrintingProgram('new Helper()'),
      'src/Helper.java': 'class Helper {}',
    });
    await runToEnd(container);
    rmSync(path.join(project.rootPath, 'src/Helper.java'));

    await expect(runProject(container)).rejects.toMatchObject({ code: 'COMPILATION_FAILED' });
  });

  test('runs once the broken file is excluded from the build', async () => {
    const { container } = await openRunnableProject({
      [MAIN_PATH]: renderPrintingProgram('"done"'),
      'src/Unfinished.java': 'class Unfinished {',
    });
    await getRunState(container).setFileExcluded('src/Unfinished.java', true);

    expect(await runToEnd(container)).toMatchObject({ output: 'done' });
  });
});

describe('main class', () => {
  const TWO_PROGRAMS = {
    'src/First.java': renderPrintingProgram('1', 'First'),
    'src/Second.java': renderPrintingProgram('2', 'Second'),
  };

  test.each([null, 'Renamed'])(
    'asks for a main class when the project has %s',
    async (mainClass) => {
      const { container } = await openRunnableProject(TWO_PROGRAMS, { mainClass });

      await getRunState(container).runProject();

      expect(getRunState(container).prompt).toMatchObject({
        candidates: [{ className: 'First' }, { className: 'Second' }],
        shouldRun: true,
      });
    },
  );

  test('rejects a project without a main method', async () => {
    const { container } = await openRunnableProject({ [MAIN_PATH]: 'class Main {}' });

    await expect(runProject(container)).rejects.toMatchObject({ code: 'NO_MAIN_CLASS' });
  });

  test("runs a file's main class instead of the project's", async () => {
    const { container } = await openRunnableProject(TWO_PROGRAMS, { mainClass: 'First' });

    await getRunState(container).runFile('src/Second.java');

    expect(await waitForExit(container, getLastProcess(container))).toMatchObject({ output: '2' });
  });
});

describe('launch', () => {
  test('passes the arguments as text', async () => {
    const { container } = await openRunnableProject({
      [MAIN_PATH]: renderPrintingProgram('String.join("|", args)'),
    });
    await getRunState(container).setProgramArguments(' "buenos días"  * $HOME @file -version ');

    expect(await runToEnd(container)).toMatchObject({
      output: 'buenos días|*|$HOME|@file|-version',
    });
  });

  test('runs in the project root', async () => {
    const { container, project } = await openRunnableProject({
      [MAIN_PATH]: renderProgram('new java.io.PrintStream("datos.txt").print("ñ");'),
    });

    await runToEnd(container);

    expect(readFileSync(path.join(project.rootPath, 'datos.txt'), 'utf8')).toBe('ñ');
  });

  test('lists a file that the program wrote in the explorer', async () => {
    const { container } = await openRunnableProject({
      [MAIN_PATH]: renderProgram('new java.io.File("datos.txt").createNewFile();'),
    });
    const filesStore = container.get(createFilesStore);

    await runToEnd(container);

    const node = await waitUntil(() => filesStore.getState().files?.get('datos.txt'));
    expect(node.kind).toBe('file');
  });

  test('puts src/main/resources on the class path', async () => {
    const { container } = await openRunnableProject(
      {
        'pom.xml': renderPom(),
        'src/main/resources/app.properties': 'k',
        'src/main/java/Main.java': renderPrintingProgram(
          '(char) Main.class.getResourceAsStream("/app.properties").read()',
        ),
      },
      { buildType: 'maven' },
    );

    expect(await runToEnd(container)).toMatchObject({ output: 'k' });
  });

  test('starts one process for a double tap', async () => {
    const { container } = await openRunnableProject({ [MAIN_PATH]: renderProgram('') });

    await Promise.all([getRunState(container).runProject(), getRunState(container).runProject()]);

    expect(await container.services.javaRuntime.listProcesses()).toHaveLength(1);
  });

  test('keeps the output of a stopped run apart from the next', async () => {
    const { container } = await openRunnableProject({
      [MAIN_PATH]: renderProgram(TICKING_STATEMENTS),
    });
    const firstRun = await runProject(container);
    await waitForOutput(container, firstRun, 'tick');
    await container.get(createProcessStore).getState().stopProcess(firstRun.id);
    await replaceBuffer(container, MAIN_PATH, renderPrintingProgram('"second"'));

    expect(await runToEnd(container)).toMatchObject({ output: 'second' });
  });

  test('finishes a program on its original classes after a rebuild', async () => {
    const renderHelper = (version: string) =>
      `class Helper { static String getVersion() { return "${version}"; } }`;
    const { container } = await openRunnableProject({
      [MAIN_PATH]: renderProgram('System.in.read(); System.out.print(Helper.getVersion());'),
      'src/Helper.java': renderHelper('original'),
    });
    const record = await runProject(container);

    await replaceBuffer(container, 'src/Helper.java', renderHelper('rebuilt'));
    await getRunState(container).buildProject();
    await container.services.javaRuntime.closeInput(record.id);

    expect(await waitForExit(container, record)).toMatchObject({ output: 'original' });
  });

  test('leaves no process and no snapshot when the build is cancelled', async () => {
    const { container } = await openRunnableProject({ [MAIN_PATH]: renderProgram('') });
    const { javaRuntime } = container.services;

    const run = getRunState(container).runProject();
    container.get(createCompileStore).getState().cancelCompilation();

    await expect(run).rejects.toMatchObject({ code: 'CANCELLED' });
    expect(await javaRuntime.listProcesses()).toEqual([]);
    expect(readdirSync(javaRuntime.directories.temporary).join()).not.toContain('classes-');
  });
});

test('reports a tooling server that is killed during the build, and runs on the next attempt', async () => {
  const container = await createTestContainer();
  const { javaRuntime } = container.services;
  const { startServer } = javaRuntime;
  jest.spyOn(javaRuntime, 'startServer').mockImplementationOnce(async (name, options) => {
    const server = await startServer(name, options);
    return {
      ...server,
      send: (json) => (json.includes('build/compile') ? server.kill() : server.send(json)),
    };
  });
  const files = { [MAIN_PATH]: renderPrintingProgram('"recovered"') };
  const project = await addTestProject(container, files, { mainClass: 'Main' });
  await container.get(createWorkspaceStore).getState().openProject(project.id);

  await expect(runProject(container)).rejects.toMatchObject({ code: 'TOOLING_SERVER_STOPPED' });

  expect(await runToEnd(container)).toMatchObject({ output: 'recovered' });
});
