import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { findFrameSourceRequest } from '@/api/tooling/testing';
import { GSON_JAR_PATH, GSON_PROGRAM } from '../../test/support/buildProject';
import { LOCAL_REPOSITORY } from '../../test/support/mavenRepository';
import {
  getLastProcess,
  openRunnableProject,
  renderProgram,
  runProject,
  waitForExit,
} from '../../test/support/programs';
import { createBuildModelStore } from './buildModelStore';
import { createRunStore } from './runStore';
import { createToolingClient } from './toolingClient';

describe('exercises that each declare Main', () => {
  const PROGRAM = renderProgram('System.out.print(Exercise.NUMBER);');
  const EXERCISES = {
    'Práctica 1/src/Main.java': PROGRAM,
    'Práctica 1/src/Exercise.java': 'class Exercise { static int NUMBER = 1; }',
    'Práctica 2: bucles/src/Main.java': PROGRAM,
    'Práctica 2: bucles/src/Exercise.java': 'class Exercise { static int NUMBER = 2; }',
  };

  test('runs the exercise of the active file', async () => {
    const { container, getDocuments } = await openRunnableProject(EXERCISES);
    await getDocuments().openFile('Práctica 2: bucles/src/Exercise.java');

    const { output } = await waitForExit(container, await runProject(container));

    expect(output).toBe('2');
  });

  test('runs the exercise that the user chooses when no file is active', async () => {
    const { container } = await openRunnableProject(EXERCISES);
    const getRunState = container.get(createRunStore).getState;
    await getRunState().runProject();
    const { prompt } = getRunState();
    if (prompt?.kind !== 'mainClass') throw new Error('Run did not ask for a main class');

    await getRunState().runMainClass(prompt.candidates[1]);

    expect(await waitForExit(container, getLastProcess(container))).toMatchObject({ output: '2' });
  });

  test('finds the source of a stack frame in the exercise of the active file', async () => {
    const { container } = await openRunnableProject(EXERCISES);
    await container.get(createBuildModelStore).getState().waitUntilConfigured();

    const sourcePath = await container.get(createToolingClient).request(findFrameSourceRequest, {
      className: 'Main',
      fileName: 'Main.java',
      line: 3,
      activePath: 'Práctica 2: bucles/src/Exercise.java',
    });

    expect(sourcePath).toBe('Práctica 2: bucles/src/Main.java');
  });

  test("prefers an exercise's own class to that of the project root", async () => {
    const { container } = await openRunnableProject({
      'src/Exercise.java': 'class Exercise {}',
      'src/Console.java': 'class Console { static void print(int n) { System.out.print(n); } }',
      'second/Main.java': renderProgram('Console.print(Exercise.NUMBER);'),
      'second/Exercise.java': 'class Exercise { static int NUMBER = 2; }',
    });

    const { output } = await waitForExit(container, await runProject(container));

    expect(output).toBe('2');
  });

  test('writes no output among the files of an exercise', async () => {
    const { container, resolvePath } = await openRunnableProject(EXERCISES);

    await container.get(createRunStore).getState().buildProject();

    expect(readdirSync(resolvePath('Práctica 1'))).toEqual(['src']);
  });
});

test('compiles a package named build at the project root', async () => {
  const { container } = await openRunnableProject({
    'Main.java': renderProgram('System.out.print(build.Step.NAME);'),
    'build/Step.java': 'package build; public class Step { public static String NAME = "step"; }',
  });

  const { output } = await waitForExit(container, await runProject(container));

  expect(output).toBe('step');
});

test('runs with a jar whose name has the class path separator', async () => {
  const { container } = await openRunnableProject({
    'src/Main.java': GSON_PROGRAM,
    'lib/-curso: año @1 $HOME.jar': readFileSync(path.join(LOCAL_REPOSITORY, GSON_JAR_PATH)),
  });

  const { output } = await waitForExit(container, await runProject(container));

  expect(output).toBe('[1]');
});
