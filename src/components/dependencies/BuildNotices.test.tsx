import { screen } from '@testing-library/react-native';
import { pressEnabledButton, renderMavenWorkspace } from '../../../test/support/dependencyScreens';
import { renderPom } from '../../../test/support/pom';

test('raises the language level to the declared one in one tap', async () => {
  await renderMavenWorkspace({
    'pom.xml': renderPom(
      '<properties><maven.compiler.release>17</maven.compiler.release></properties>',
    ),
    'src/main/java/Main.java': 'record Main() {}',
  });

  await pressEnabledButton('Use Java 17');
  await pressEnabledButton('Build');

  expect(await screen.findByText('Build succeeded')).toBeOnTheScreen();
});
