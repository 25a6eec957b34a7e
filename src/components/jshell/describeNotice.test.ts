import { i18n } from '@/i18n/i18n';
import { openJShell } from '../../../test/support/jshell';
import { describeNotice } from './describeNotice';

/** Evaluates `snippets` in one session, and describes the first notice of each. */
async function describeFirstNotices(snippets: string[]) {
  const { getState, evaluateInput } = await openJShell();
  for (const snippet of snippets) await evaluateInput(snippet);
  return getState().entries.map(({ notices }) => describeNotice(i18n.t, notices[0]));
}

beforeEach(() => i18n.changeLanguage('es-419'));

test("translates the compiler's errors with their arguments", async () => {
  const expectedBySnippet = {
    'int a b': "se esperaba ';'",
    'int a = "1"': 'tipos incompatibles: String no se puede convertir a int',
    total: 'no se encuentra el símbolo\n  símbolo: variable total',
    '"a".size(1)': 'no se encuentra el símbolo\n  símbolo: método size(int)',
    'new Missing()': 'no se encuentra el símbolo\n  símbolo: clase Missing',
    '"a".charAt()':
      'el método charAt de String no admite estos argumentos\n  se requiere: int\n  se encontró: sin argumentos\n  motivo: la cantidad de argumentos no coincide',
    'Math.max("a", 1)': 'no hay un método adecuado para max(String,int)',
    'var a = null':
      'no se puede inferir el tipo de la variable a\n  motivo: su valor inicial es null',
    'int f() {}': 'falta la sentencia return',
    'int hashCode() { return 1; }':
      'fuera de una clase, un método no puede llamarse igual que uno de Object',
  };

  const messages = await describeFirstNotices(Object.keys(expectedBySnippet));

  expect(messages).toEqual(Object.values(expectedBySnippet));
});

test('shows a stack trace unchanged', () => {
  const stackTrace = 'java.lang.Error: {{name}} $t(common.back) <a>\n  at f';

  expect(describeNotice(i18n.t, { code: 'exception', stackTrace })).toBe(`Excepción ${stackTrace}`);
});
