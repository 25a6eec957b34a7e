/**
 * A forked JVM would otherwise use GMT, and the directories that are compiled into the JDK, which
 * belong to Termux. Maven replaces each `${name}` with its own system property.
 */
const FORKED_JVM_ARGUMENTS = ['java.io.tmpdir', 'user.home', 'user.timezone']
  .map((name) => `"-D${name}=\${${name}}"`)
  .join(' ');

/**
 * Returns the arguments that follow the common JVM flags to run `mvn` with `mavenArguments`. They
 * start Maven's launcher as `bin/mvn` does, because a script in app storage cannot execute.
 */
export function buildMavenCommand(
  mavenHome: string,
  buildDirectory: string,
  mavenArguments: string[],
): string[] {
  return [
    `-Dclassworlds.conf=${mavenHome}/bin/m2.conf`,
    `-Dmaven.home=${mavenHome}`,
    `-Dmaven.multiModuleProjectDirectory=${buildDirectory}`,
    // Android denies hard links to apps.
    '-Daether.installer.hardLink=false',
    // JLine's native library is built for glibc, and warns when it fails to load.
    '-Dorg.jline.terminal.provider=dumb',
    // Both plugins append this property to `argLine`. Setting that would replace the project's own.
    `-Dmaven.surefire.debug=${FORKED_JVM_ARGUMENTS}`,
    `-Dmaven.failsafe.debug=${FORKED_JVM_ARGUMENTS}`,
    '-cp',
    `${mavenHome}/boot/*`,
    'org.codehaus.plexus.classworlds.launcher.Launcher',
    '--batch-mode',
    ...mavenArguments,
  ];
}

/** Removes the command's name from a `commandLine` that was copied from a terminal. */
export function removeMavenCommandName(commandLine: string): string {
  return commandLine.trim().replace(/^(\.\/)?mvnw?(\s+|$)/, '');
}
