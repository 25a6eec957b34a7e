import { expect } from '@playwright/test';
import { chooseMenuItem, openProject, pressButton, test } from './support/app';
import { tapEditor, typeInEditor } from './support/editor';

test('creates a project, types a statement and runs it', async ({ page }) => {
  await page.goto('/');
  await pressButton(page, 'New project');
  await page.getByLabel('Name', { exact: true }).fill('hello');
  await pressButton(page, 'Create');

  await tapEditor(page, { line: 3, col: 9 });
  await typeInEditor(page, 'System.out.println("Hi");');
  await pressButton(page, 'Run');

  await expect(page.getByText('Hi', { exact: true })).toBeInViewport();
  await expect(page.getByText('Main · exited · code 0')).toBeInViewport();
});

test('follows the output until the user scrolls up', async ({ page }) => {
  await openProject(page, 'batches', {
    'src/Main.java': `public class Main {
      public static void main(String[] args) {
        for (String name = "first"; ; name = new java.util.Scanner(System.in).nextLine()) {
          for (int i = 0; i < 500; i++) System.out.println(i);
          System.out.println("\\u001b[32m" + name + " batch\\u001b[0m");
        }
      }
    }`,
  });
  await pressButton(page, 'Run');
  await chooseMenuItem(page, 'Main');
  const firstBatchEnd = page.getByText('first batch');
  await expect(firstBatchEnd).toBeInViewport();

  await firstBatchEnd.hover();
  await page.mouse.wheel(0, -200);
  await expect(page.getByRole('button', { name: 'Scroll to the end' })).toBeVisible();
  await page.getByLabel('Type input for Main').fill('second');
  await page.keyboard.press('Enter');

  await expect(page.getByText('second batch')).toBeInViewport();
  await pressButton(page, 'Stop Main');
  await expect(page.getByText('Main · killed')).toBeVisible();
});
