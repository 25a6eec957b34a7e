import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { expect } from '@playwright/test';
import { createTemporaryDirectory, writeFiles } from '../test/support/files';
import { chooseMenuItem, longPress, pressButton, projectsDirectory, test } from './support/app';
import { getEditorText, tapEditor } from './support/editor';

const PROJECT_NAME = 'práctica';
const EXERCISES = {
  'Saludo.java': [
    '\ufeffpublic class Saludo {',
    '  public static void main(String[] args) {',
    '    Scanner in = new Scanner(System.in);',
    '    System.out.print("¿Año? ");',
    '    System.out.println(args[0] + " " + in.nextInt());',
    '  }',
    '}',
    '',
  ].join('\r\n'),
  'Promedio.java': 'public class Promedio {\n  int total =\n}\n',
};

test.use({ locale: 'es-MX' });

function createExercisesZip() {
  const directory = createTemporaryDirectory();
  writeFiles(path.join(directory, PROJECT_NAME), EXERCISES);
  execFileSync('jar', ['-cMf', `${PROJECT_NAME}.zip`, PROJECT_NAME], { cwd: directory });
  return path.join(directory, `${PROJECT_NAME}.zip`);
}

function readExercises(parentDirectory: string) {
  return Object.keys(EXERCISES).map((name) =>
    readFileSync(path.join(parentDirectory, PROJECT_NAME, name)),
  );
}

test('a student imports, fixes, runs and exports an assignment in Spanish', async ({ page }) => {
  await test.step('import the ZIP', async () => {
    await page.goto('/');
    const fileChooser = page.waitForEvent('filechooser');
    await pressButton(page, 'Importar ZIP');
    await (await fileChooser).setFiles(createExercisesZip());
  });

  await test.step('exclude the broken exercise', async () => {
    await longPress(page.getByRole('button', { name: /^Promedio/ }));
    await chooseMenuItem(page, 'Excluir de la compilación');
  });

  await test.step('import Scanner with a quick fix', async () => {
    await page.getByRole('button', { name: /^Saludo/ }).click();
    await expect(page.getByTestId('editor-squiggle-error')).toHaveCount(2);
    await tapEditor(page, { line: 3, col: 8 });
    await pressButton(page, 'Importar java.util.Scanner');
    expect(await getEditorText(page)).toContain('import java.util.Scanner;');
  });

  await test.step('run with arguments and input', async () => {
    await longPress(page.getByRole('button', { name: 'Ejecutar', exact: true }));
    await chooseMenuItem(page, 'Argumentos del programa');
    await page.getByRole('textbox', { name: 'Argumentos' }).fill('"Feliz año"');
    await pressButton(page, 'Guardar');
    await pressButton(page, 'Ejecutar');
    await chooseMenuItem(page, 'Saludo');
    await page.getByRole('textbox', { name: 'Entrada para Saludo' }).fill('2027');
    await pressButton(page, 'Enviar la entrada');
    await expect(page.getByText('Feliz año 2027')).toBeVisible();
  });

  await test.step('export the project', async () => {
    await pressButton(page, 'Explorador de paquetes');
    await pressButton(page, 'Volver a Proyectos');
    await longPress(page.getByRole('button', { name: `${PROJECT_NAME},` }));
    const download = page.waitForEvent('download');
    await chooseMenuItem(page, 'Exportar ZIP');
    const exportDirectory = createTemporaryDirectory();
    execFileSync('jar', ['-xf', await (await download).path()], { cwd: exportDirectory });

    expect(readExercises(exportDirectory)).toEqual(readExercises(projectsDirectory));
  });
});
