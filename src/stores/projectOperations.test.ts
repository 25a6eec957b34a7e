import { existsSync, readFileSync, readdirSync, symlinkSync } from 'node:fs';
import path from 'node:path';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppError } from '@/lib/errors';
import type { Project } from '@/lib/projects/project';
import type { ProjectTemplate } from '@/lib/projects/templates';
import { writeFiles } from '../../test/support/files';
import { createTestContainer } from '../../test/support/testContainer';
import { createProcessStore } from './processStore';
import { createProjectOperations } from './projectOperations';
import { createProjectsStore } from './projectsStore';

const HELLO: ProjectTemplate = {
  name: 'hello',
  buildType: 'plain',
  basePackage: '',
  mainClassName: 'Main',
};

async function createFixture() {
  const container = await createTestContainer();
  const { javaRuntime, fileSystem } = container.services;

  async function startBlockingProgram(project: Project) {
    writeFiles(project.rootPath, {
      'Block.java':
        'class Block { public static void main(String[] a) throws Exception { System.in.read(); } }',
    });
    const processes = container.get(createProcessStore).getState();
    await processes.loadProcesses();
    await processes.startProcess({
      projectId: project.id,
      mainClass: 'Block',
      workingDirectory: project.rootPath,
      javaArguments: ['Block.java'],
    });
    return (await javaRuntime.listProcesses())[0];
  }

  return {
    ...container.get(createProjectOperations),
    fileSystem,
    directories: javaRuntime.directories,
    startBlockingProgram,
    listProjects: () => container.get(createProjectsStore).getState().projects,
  };
}

describe('createProject', () => {
  test('writes the main class into its package', async () => {
    const { createProject } = await createFixture();

    const project = await createProject({ ...HELLO, buildType: 'maven', basePackage: 'a.b' });

    const source = readFileSync(path.join(project.rootPath, 'src/main/java/a/b/Main.java'), 'utf8');
    expect(source).toMatch(/^package a\.b;\n\npublic class Main \{/);
    expect(project.mainClass).toBe('a.b.Main');
  });

  test('leaves no file when the storage is full', async () => {
    const { createProject, fileSystem, directories } = await createFixture();
    jest.spyOn(fileSystem, 'move').mockRejectedValue(new AppError('LOW_STORAGE', 'ENOSPC'));

    await expect(createProject(HELLO)).rejects.toMatchObject({ code: 'LOW_STORAGE' });

    expect([...readdirSync(directories.projects), ...readdirSync(directories.staging)]).toEqual([]);
  });

  test('creates one project from two simultaneous calls', async () => {
    const { createProject, listProjects } = await createFixture();

    await Promise.allSettled([createProject(HELLO), createProject(HELLO)]);

    expect(listProjects()).toHaveLength(1);
  });
});

describe('renameProject', () => {
  test('renames the directory', async () => {
    const { createProject, renameProject, directories } = await createFixture();

    await renameProject(await createProject(HELLO), 'greeter');

    expect(readdirSync(directories.projects)).toEqual(['greeter']);
  });

  test('restores the directory when the record cannot be stored', async () => {
    const { createProject, renameProject, listProjects, directories } = await createFixture();
    const project = await createProject(HELLO);
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('SQLITE_FULL'));

    await expect(renameProject(project, 'greeter')).rejects.toThrow('SQLITE_FULL');

    expect(readdirSync(directories.projects)).toEqual(['hello']);
    expect(listProjects()).toEqual([project]);
  });

  test('is refused while the project has a running process', async () => {
    const { createProject, renameProject, startBlockingProgram } = await createFixture();
    const project = await createProject(HELLO);
    await startBlockingProgram(project);

    await expect(renameProject(project, 'greeter')).rejects.toMatchObject({
      code: 'PROJECT_HAS_RUNNING_PROCESS',
    });
  });
});

describe('deleteProject', () => {
  test('stops the processes of the project', async () => {
    const { createProject, deleteProject, startBlockingProgram } = await createFixture();
    const project = await createProject(HELLO);
    const { pid } = await startBlockingProgram(project);

    await deleteProject(project);

    expect(() => process.kill(pid, 0)).toThrow('ESRCH');
  });

  test('frees the storage although no record can be written', async () => {
    const { createProject, deleteProject } = await createFixture();
    const project = await createProject(HELLO);
    jest.mocked(AsyncStorage.removeItem).mockImplementationOnce(async () => {
      if (existsSync(project.rootPath)) throw new Error('SQLITE_FULL');
    });

    await deleteProject(project);

    expect(existsSync(project.rootPath)).toBe(false);
  });

  test('does not follow a symbolic link to the parent directory', async () => {
    const { createProject, deleteProject } = await createFixture();
    const project = await createProject(HELLO);
    const otherProject = await createProject({ ...HELLO, name: 'other' });
    symlinkSync('..', path.join(project.rootPath, 'link'));

    await deleteProject(project);

    expect(existsSync(project.rootPath)).toBe(false);
    expect(existsSync(path.join(otherProject.rootPath, 'src/Main.java'))).toBe(true);
  });
});
