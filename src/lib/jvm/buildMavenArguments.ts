import { buildJvmArguments, type JvmLocale } from './buildJvmArguments';
import type { RuntimeInfo } from './runtimeInfo';

/**
 * Returns the JVM arguments that start Maven as `bin/mvn` does, since a script in app storage
 * cannot execute on Android. The caller appends Maven's own options and goals.
 */
export function buildMavenArguments(
  runtime: RuntimeInfo,
  options: { locale: JvmLocale; projectDirectory: string },
): string[] {
  return [
    ...buildJvmArguments(runtime, { kind: 'maven', locale: options.locale }),
    `-Dclassworlds.conf=${runtime.mavenHome}/bin/m2.conf`,
    `-Dmaven.home=${runtime.mavenHome}`,
    `-Dmaven.multiModuleProjectDirectory=${options.projectDirectory}`,
    '-cp',
    `${runtime.mavenHome}/boot/*`,
    'org.codehaus.plexus.classworlds.launcher.Launcher',
  ];
}
