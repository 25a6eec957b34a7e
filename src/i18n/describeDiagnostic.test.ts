import { compileRequest } from '@/api/tooling/build';
import { createBuildModelStore } from '@/stores/buildModelStore';
import { createDiagnosticsStore } from '@/stores/diagnosticsStore';
import { createToolingClient } from '@/stores/toolingClient';
import { openTestProject } from '../../test/support/openTestProject';
import { describeDiagnostic } from './describeDiagnostic';
import { i18n } from './i18n';

/** Compiles each of `classBodies` in a class of its own, and describes the first problem of each. */
async function describeProblems(classBodies: string[]) {
  const files = Object.fromEntries(
    classBodies.map((body, index) => [
      `src/p${index}/A.java`,
      `package p${index}; class A { ${body} }`,
    ]),
  );
  const { container } = await openTestProject(files);
  const { getFileDiagnostics } = container.get(createDiagnosticsStore).getState();
  await container.get(createBuildModelStore).getState().waitUntilConfigured();
  await container.get(createToolingClient).request(compileRequest, {});
  return Object.keys(files).map((path) => describeDiagnostic(getFileDiagnostics(path)[0]));
}

beforeEach(() => i18n.changeLanguage('es-419'));

test("translates the compiler's messages with their arguments", async () => {
  const expectedByClassBody = {
    'int a': "se esperaba ';'",
    'int;': 'se esperaba un identificador',
    'int a = "{0}";': 'tipos incompatibles: String no se puede convertir a int',
    'int a = 1.5;': 'tipos incompatibles: posible pérdida de datos al convertir double a int',
    'String s; int a = s.size(1);':
      'no se encuentra el símbolo\n  símbolo: método size(int)\n  ubicación: variable s de tipo String',
    'void f(int a) { f(); }':
      'el método f de A no admite estos argumentos\n  se requiere: int\n  se encontró: sin argumentos\n  motivo: la cantidad de argumentos no coincide',
    'int a; static int b = a;': 'a no es static y no se puede usar desde un contexto estático',
    'int a; int a;': 'ya se definió a (variable) en A',
    'class B implements Runnable {}':
      'A.B no es abstract y no implementa el método run() de Runnable',
    'int f() {}': 'falta la sentencia return',
    'void f() { Thread.sleep(1); }':
      'la excepción InterruptedException debe capturarse o declararse con throws',
    'String s = """\n""";': 'esta sintaxis requiere Java 15; el proyecto usa Java 9',
    'java.util.List a;': 'faltan los argumentos de tipo de la clase genérica List<E>',
  };

  const messages = await describeProblems(Object.keys(expectedByClassBody));

  expect(messages).toEqual(Object.values(expectedByClassBody));
});

test("keeps javac's message for a code that has no translation", () => {
  const diagnostic = { code: 'compiler.err.limit.code', message: 'code too large' };

  expect(describeDiagnostic(diagnostic)).toBe('code too large');
});

test("keeps javac's message in English", async () => {
  await i18n.changeLanguage('en');

  expect(describeDiagnostic({ code: 'compiler.err.not.stmt', message: 'not a statement' })).toBe(
    'not a statement',
  );
});

test("translates a diagnostic that has one of the app's error codes", () => {
  const diagnostic = { code: 'RENAME_FILE_EXISTS', message: '', details: { path: 'A.java' } };

  expect(describeDiagnostic(diagnostic)).toBe('A.java ya existe.');
});
