import { rmSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import { TEST_LOGIN } from '../dev/git/gitHttpServer';
import { runGit } from '../dev/git/runGit';
import { startSampleRepository } from '../dev/git/sampleRepository';
import { registerCleanup } from '../test/support/cleanup';
import { createTemporaryDirectory } from '../test/support/files';
import { startMavenRepository } from '../test/support/mavenRepository';
import { chooseMenuItem, dataDirectory, pressButton, test } from './support/app';
import { longPressEditor, pasteInEditor, tapEditor } from './support/editor';

const FAILING_CALL = { line: 17, col: 33 };
const METHOD_NAME = { line: 31, col: 19 };
const INTEGER_DIVISION = { line: 36, col: 12 };

test('a developer clones a project, fixes a failing test and pushes the fix', async ({ page }) => {
  const remote = await startSampleRepository({ directory: createTemporaryDirectory() });
  registerCleanup(remote.close);
  const homeDirectory = path.join(dataDirectory, 'home');
  rmSync(path.join(homeDirectory, '.m2/repository/org/junit'), { recursive: true, force: true });
  await startMavenRepository(homeDirectory);

  await test.step('clone and resolve', async () => {
    await page.goto('/');
    await pressButton(page, 'Clone from Git');
    await fillField(page, 'Repository URL', remote.url);
    await pressButton(page, 'Clone');
    await pressButton(page, 'src/test/java');
    await page.getByRole('button', { name: 'school', expanded: false }).click();
    await pressButton(page, 'StudentTest');
    await pressButton(page, 'Resolve');
    await expect(page.getByText('All libraries are downloaded')).toBeVisible();
  });

  await test.step('run the tests and open the failure', async () => {
    await tapEditor(page, { line: 1, col: 1 });
    await pressButton(page, 'Editor menu');
    await chooseMenuItem(page, 'Run tests in StudentTest');
    await pressButton(page, `Open StudentTest.java:${FAILING_CALL.line}`);
  });

  await test.step('go to the definition and fix it', async () => {
    await runSymbolAction(page, FAILING_CALL, 'Go to definition');
    await tapEditor(page, INTEGER_DIVISION);
    await pasteInEditor(page, '(double) ');
  });

  await test.step('rename the method', async () => {
    await runSymbolAction(page, METHOD_NAME, 'Rename symbol');
    await fillField(page, 'New name', 'getAverage');
    await pressButton(page, 'Rename');
    await expect(page.getByText('Renamed in 3 files')).toBeVisible();
  });

  await test.step('rerun the failed test', async () => {
    await page.getByRole('tab', { name: 'Tests' }).click();
    await pressButton(page, 'Rerun failed');
    await expect(page.getByLabel(/keepsTheFraction.*passed/)).toBeVisible();
  });

  await test.step('commit on a new branch', async () => {
    await pressButton(page, 'Git');
    await pressButton(page, 'More Git actions');
    await chooseMenuItem(page, 'New branch');
    await fillField(page, 'Branch name', 'fix/average');
    await pressButton(page, 'Create');
    await page.getByRole('radio', { name: 'Changes (3)' }).click();
    await pressButton(page, 'Commit 3 files');
    await fillField(page, 'Commit message', 'Keep the fraction of an average');
    await fillField(page, 'Your name', 'Student');
    await fillField(page, 'Your email', 'student@example.com');
    await pressButton(page, 'Commit');
  });

  await test.step('push', async () => {
    await pressButton(page, 'Push');
    await pressButton(page, 'Enter a token');
    await fillField(page, 'Username', TEST_LOGIN.username);
    await fillField(page, 'Token', TEST_LOGIN.token);
    await pressButton(page, 'Save');
    await expect(page.getByText('Your commits are on the server')).toBeVisible();
  });

  const log = runGit(
    remote.gitDirectory,
    'log',
    '--patch',
    '--format=%an: %s',
    'main..fix/average',
  );
  expect(log).toContain('Student: Keep the fraction of an average');
  expect(log).toContain('+    return (double) total / grades.size();');
  expect(log).toContain('+    assertEquals(9.5, student.getAverage());');
});

function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

async function runSymbolAction(page: Page, position: { line: number; col: number }, name: string) {
  await longPressEditor(page, position);
  await pressButton(page, 'More actions');
  await chooseMenuItem(page, name);
}
