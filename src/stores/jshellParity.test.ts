import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { createTemporaryDirectory } from '../../test/support/files';
import { openJShell } from '../../test/support/jshell';

/** Declarations and errors are mixed in because they affect the numbering of `$` variables. */
const SNIPPETS = String.raw`2 + 3
7 / 2
7 / 2.0
-7 % 3
Integer.MAX_VALUE + 1
1L << 40
0.1 + 0.2
1.0f / 3
1 / 0.0
Math.sqrt(-1)
(byte) 200
0b1010 ^ 0xFF
'a' + 1
(char) ('a' + 1)
'\n'
int broken = "text"
3 > 2 && !false
"tab\there " + "\"quoted\""
"" + 1.0f + 'c' + null + (byte) 7 + Optional.of(1) + Math.abs(-2L)
java.sql.Date.valueOf("2024-02-29")
"cortado".substring(2, 5)
String.format("%05.2f", Math.PI)
"a,b,,c".split(",")
new StringBuilder("abc").reverse()
int count
count += 5
count++
count
$1 * $2
String nothing = null
int low = 1, high = 9
var names = new ArrayList<String>()
names.add("Java")
names
int[] squares = {1, 4, 9}
squares[1] = 5
new int[2][2]
new char[] {'x', 'y'}
for (int i = 0; i < 3; i++) count += i;
count = count * 2
int twice(int n) { return n * 2; }
List.of(1, twice(21))
int twice(int n) { return n + n + 1; }
twice(4)
1 / 0
record Point(int x, int y) {}
new Point(1, 2)
enum Size { SMALL, LARGE }
Size.values()
import java.time.*
LocalDate.of(2024, 2, 28).plusDays(1)
new TreeMap<>(Map.of("b", 2, "a", 1))
Optional.empty()
BigInteger.TWO.pow(100)
new BigDecimal("1.10").add(new BigDecimal("2.205"))
IntStream.rangeClosed(1, 100).sum()
Stream.of("b", "a").sorted().collect(Collectors.joining("-"))
((Function<Integer, Integer>) n -> n * n).apply(12)
Pattern.compile("\\d+").matcher("a12").find()
Paths.get("a", "..", "b").normalize()
TimeUnit.HOURS.toSeconds(2)
IntStream.range(0, 500).boxed().collect(Collectors.toList())`;

function listValueLines(text: string) {
  return text.match(/[\w$]+ ==> .*/g) ?? [];
}

test('prints the same values as the jshell tool', async () => {
  const { container, getState, evaluateInput } = await openJShell();
  const { javaHome } = await container.services.javaRuntime.prepare();
  const toolOutput = execFileSync(
    path.join(javaHome, 'bin/jshell'),
    [
      '--feedback',
      'normal',
      `-J-Djava.util.prefs.userRoot=${createTemporaryDirectory()}`,
      '-J-XX:TieredStopAtLevel=1',
    ],
    { input: `${SNIPPETS}\n/exit\n`, encoding: 'utf8', stdio: 'pipe' },
  );

  for (const snippet of SNIPPETS.split('\n')) await evaluateInput(snippet);

  const valueLines = getState().entries.flatMap(({ result }) => listValueLines(result));
  expect(valueLines.length).toBeGreaterThanOrEqual(50);
  expect(valueLines).toEqual(listValueLines(toolOutput));
});
