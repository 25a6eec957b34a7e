import { expect } from '@playwright/test';
import { chooseMenuItem, longPress, openProject, pressButton, test } from './support/app';

const FILES = {
  'src/Main.java': 'public class Main {\n    school.Student student;\n}\n',
  'src/school/Student.java': 'package school;\n\npublic class Student {}\n',
};

test('renames a class in the explorer and finds its new name', async ({ page }) => {
  await openProject(page, 'explorer', FILES);

  await pressButton(page, 'Package explorer');
  await pressButton(page, 'school');
  await longPress(page.getByRole('button', { name: 'Student', exact: true }));
  await chooseMenuItem(page, 'Rename');
  await page.getByRole('textbox', { name: 'Name' }).fill('Pupil');
  await pressButton(page, 'Rename');
  await pressButton(page, 'Pupil');

  await pressButton(page, 'Find');
  await page.getByRole('textbox', { name: 'Find in project' }).fill('Pupil');
  await pressButton(page, 'Line 2: school.Pupil student;');

  await expect(page.getByRole('tab', { name: 'Main.java', selected: true })).toBeVisible();
});

test('Back closes the drawer before the panel', async ({ page }) => {
  await openProject(page, 'back', FILES);
  await pressButton(page, 'Expand panel');
  await pressButton(page, 'Package explorer');
  await expect(page.getByRole('button', { name: 'Collapse all' })).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Collapse all' })).toBeHidden();
  await expect(page.getByRole('button', { name: 'Collapse panel' })).toBeVisible();

  await page.keyboard.press('Escape');
  await expect(page.getByRole('button', { name: 'Expand panel' })).toBeVisible();
});
