import { removeMavenCommandName } from './mavenCommand';

test.each(['clean verify', ' mvn  clean verify', './mvnw clean verify'])(
  'takes the goals from %j',
  (commandLine) => {
    expect(removeMavenCommandName(commandLine)).toBe('clean verify');
  },
);
