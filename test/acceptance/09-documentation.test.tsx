import { execSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { fireEvent, screen } from '@testing-library/react-native';
import { longPressEditor } from '../support/editor';
import { renderProgram } from '../support/programs';
import { renderWorkspace } from '../support/renderApp';

const javaHome = /java\.home = (.*)/.exec(
  execSync('java -XshowSettings:properties -version 2>&1').toString(),
)![1];
const canReadJdkJavadoc = Boolean(process.env.CI) || existsSync(`${javaHome}/lib/src.zip`);
const describeWithJdkSources = canReadJdkJavadoc ? describe : describe.skip;

describeWithJdkSources('when the JDK has lib/src.zip', () => {
  test('Documentation on String shows its Javadoc summary', async () => {
    await renderWorkspace({ 'src/Main.java': renderProgram('String name;') });

    await longPressEditor({ line: 3, col: 7 });
    fireEvent.press(await screen.findByRole('menuitem', { name: 'Documentation' }));

    expect(await screen.findByText(/The String class represents character strings/)).toBeVisible();
  });
});
