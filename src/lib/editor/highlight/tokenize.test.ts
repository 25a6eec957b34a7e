import { getLanguageForFile } from '../languages';
import { highlightCode } from './tokenize';

/** Returns `code` with each highlighted span written as `kind«text»`. */
function annotateCode(fileName, code) {
  return highlightCode(getLanguageForFile(fileName), code)
    .map(({ text, kind }) => (kind ? `${kind}«${text}»` : text))
    .join('');
}

test.each([
  ['A.java', 'annotation«@Override» keyword«void» method«run»(type«Ñandú» a) comment«// b»'],
  ['A.java', 'type«System».out.method«println»(string«"Hi"» + number«1_000L» + MAX_SIZE);'],
  ['A.java', 'keyword«new» type«Scanner»(in)'],
  ['A.java', 'keyword«record» type«Point»() {} record = record.next;'],
  ['A.java', 's = string«"""»\nstring«int a;»\nstring«"""»;'],
  ['pom.xml', '<keyword«a» type«b»=string«"c"»>d</keyword«a»>comment«<!-- e -->»'],
  ['build.gradle', "keyword«def» a = project.method«file»(string«'b'»)"],
  ['build.gradle.kts', 'keyword«val» a: type«Int» = method«id»(string«"b"»)'],
  ['app.properties', 'comment«# a»\nkeyword«b.c»=string«d»'],
  ['libs.versions.toml', 'type«gson» = string«"2.10"»'],
  ['notes.txt', 'class A {}'],
])('highlights %s as %s', (fileName, expected) => {
  const code = expected.replace(/[a-z]+«|»/g, '');

  expect(annotateCode(fileName, code)).toBe(expected);
});

test('a comment that ends past the highlighted part of a line does not leak into the next', () => {
  const annotatedCode = annotateCode('A.java', `/* ${'x'.repeat(2000)} */\nint a;`);

  expect(annotatedCode.split('\n')[1]).toBe('keyword«int» a;');
});
