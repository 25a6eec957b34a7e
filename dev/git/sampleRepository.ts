import { cpSync, existsSync, mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { startLoopbackServer } from '../loopbackServer';
import { createGitListener, TEST_LOGIN } from './gitHttpServer';
import { commitAll, runGit } from './runGit';

const PUBLIC_PATH = 'team/grades.git';
const PRIVATE_PATH = 'private/grades.git';

interface SampleRepository {
  url: string;
  /** The bare repository behind `url`. */
  gitDirectory: string;
  /** The URLs and the login, for the terminal. */
  description: string;
  close(): Promise<void>;
}

/** Serves a small Maven project from `directory`, which keeps what is pushed between starts. */
export async function startSampleRepository(options: {
  directory: string;
  port?: number;
}): Promise<SampleRepository> {
  const directory = path.resolve(options.directory);
  if (!existsSync(path.join(directory, PUBLIC_PATH))) createRepositories(directory);
  const { origin, close } = await startLoopbackServer(createGitListener(directory), options.port);
  const url = `${origin}/${PUBLIC_PATH}`;
  const description = [
    `Sample repository: ${url}`,
    `Private copy:      ${origin}/${PRIVATE_PATH}`,
    `Test login:        username ${TEST_LOGIN.username}, token ${TEST_LOGIN.token}`,
  ].join('\n');
  return { url, gitDirectory: path.join(directory, PUBLIC_PATH), description, close };
}

function createRepositories(directory: string): void {
  const workTree = path.join(directory, 'work-tree');
  mkdirSync(workTree, { recursive: true });
  cpSync(path.join(__dirname, 'sample'), workTree, { recursive: true });
  writeHistory(workTree);
  for (const repositoryPath of [PRIVATE_PATH, PUBLIC_PATH]) {
    runGit(directory, 'clone', '--bare', workTree, repositoryPath);
  }
  rmSync(workTree, { recursive: true });
}

function writeHistory(workTree: string): void {
  runGit(workTree, 'init', '--initial-branch=main');
  runGit(workTree, 'add', 'pom.xml', 'src/main');
  runGit(workTree, 'commit', '--message', "Print each student's average");
  runGit(workTree, 'tag', 'v1.0.0');
  runGit(workTree, 'branch', 'release/1.0');

  commitAll(workTree, 'Add a README and tests');
  runGit(workTree, 'tag', '--annotate', '--message', 'Release 1.1.0', 'v1.1.0');

  runGit(workTree, 'switch', '--create', 'sample-data');
  writeFileSync(path.join(workTree, 'grades.csv'), 'A01,9,10\nA02,7,8,9\n');
  commitAll(workTree, 'Add sample grades');
  runGit(workTree, 'switch', 'main');
}
