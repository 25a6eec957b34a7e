import { splitAtStackFrames } from './stackFrames';

test('separates the location of a frame from the text around it', () => {
  expect(splitAtStackFrames('\tat school.Student.parse(Student.java:21)\n')).toEqual([
    { text: '\tat school.Student.parse(' },
    {
      text: 'Student.java:21',
      frame: { className: 'school.Student', fileName: 'Student.java', line: 21 },
    },
    { text: ')\n' },
  ]);
});

test.each([
  ['at Main.lambda$main$0(Main.java:4)', 'Main'],
  ['at tarea.Año$1.<init>(Año.java:4)', 'tarea.Año$1'],
  ['at app//school.Main.main(Main.java:4)', 'school.Main'],
])('reads the class of %s', (text, className) => {
  expect(splitAtStackFrames(text)[1].frame?.className).toBe(className);
});

test.each([
  'at java.base/java.lang.Integer.parseInt(Integer.java:668)',
  'at Main.main(Unknown Source)',
])('leaves %s as plain text', (text) => {
  expect(splitAtStackFrames(text)).toEqual([{ text }]);
});
