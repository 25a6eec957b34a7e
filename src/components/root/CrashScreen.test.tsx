import { readFileSync } from 'node:fs';
import { render, screen } from '@testing-library/react-native';
import { ContainerContext } from '@/hooks/useContainer';
import { openRunnableProject, replaceBuffer } from '../../../test/support/programs';
import { CrashScreen } from './CrashScreen';

test('saves the open buffers before it offers a restart', async () => {
  const { container, project } = await openRunnableProject({ 'notes.txt': 'saved' });
  jest.spyOn(container.services.crashReporter, 'reportError').mockImplementation();
  await replaceBuffer(container, 'notes.txt', 'edited');

  render(
    <ContainerContext value={container}>
      <CrashScreen error={new Error('Rendering failed')} retry={jest.fn()} />
    </ContainerContext>,
  );

  await screen.findByRole('button', { name: 'Restart', disabled: false });
  expect(readFileSync(`${project.rootPath}/notes.txt`, 'utf8')).toBe('edited');
});
