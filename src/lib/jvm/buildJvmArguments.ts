import type { RuntimeInfo } from './runtimeInfo';

export type JvmLocale = 'en' | 'es-419';

/** The kind `clone` is a tooling server with no project, whose only Git request is a clone. */
export type JvmOptions =
  | { kind: 'program' | 'jshell'; locale: JvmLocale; heapMb: number }
  | { kind: 'tooling' | 'clone' | 'maven'; locale: JvmLocale };

const TOOL_HEAP_MB = 512;

/** Both locales parse `3.5` as a decimal number. */
const LOCALE_ARGUMENTS: Record<JvmLocale, string[]> = {
  en: ['-Duser.language=en', '-Duser.country=US'],
  'es-419': ['-Duser.language=es', '-Duser.country=419'],
};

const ENCODING_ARGUMENTS = ['file', 'sun.jnu', 'stdin', 'stdout', 'stderr'].map(
  (prefix) => `-D${prefix}.encoding=UTF-8`,
);

/**
 * A clone hashes with the CPU's SHA-1 instructions, which only C2 code uses, and so without JGit's
 * collision detection (see docs/git.md). Profiling for C2 would cost a clone more than it saves.
 */
const CLONE_ARGUMENTS = [
  '-Dorg.eclipse.jgit.util.sha1.implementation=jdkNative',
  '-XX:-C1UpdateMethodData',
];

/**
 * 20 times HotSpot's thresholds for the optimizing compiler. A snippet's hot code still reaches them
 * in milliseconds. Most of javac does not: optimizing it takes more CPU time than running it.
 */
const LATE_C2_ARGUMENTS = [
  '-XX:Tier4InvocationThreshold=100000',
  '-XX:Tier4MinInvocationThreshold=12000',
  '-XX:Tier4CompileThreshold=300000',
  '-XX:Tier4BackEdgeThreshold=800000',
];

/**
 * Returns the flags of every JVM that the app starts. The caller appends the class path and the
 * main class. A server's class path must start with `runtime.toolingJar`, or CDS is disabled.
 */
export function buildJvmArguments(runtime: RuntimeInfo, options: JvmOptions): string[] {
  const isServer = options.kind !== 'program' && options.kind !== 'maven';
  const cdsArchive = isServer ? runtime.serverCdsArchive : runtime.programCdsArchive;
  return [
    ...buildResourceArguments(options),
    '-XX:+UseSerialGC',
    '-XX:-UsePerfData',
    // The JVM logs warnings to stdout, where they would corrupt a server's protocol.
    '-Xlog:disable',
    ...(cdsArchive === null ? [] : [`-XX:SharedArchiveFile=${cdsArchive}`]),
    '-Djava.awt.headless=true',
    `-Djava.io.tmpdir=${runtime.directories.temporary}`,
    `-Duser.home=${runtime.directories.home}`,
    `-Duser.timezone=${runtime.timeZone}`,
    ...LOCALE_ARGUMENTS[options.locale],
    ...ENCODING_ARGUMENTS,
  ];
}

/** Users' code keeps the optimizing compiler. Tools start sooner and use less memory without it. */
function buildResourceArguments(options: JvmOptions): string[] {
  switch (options.kind) {
    case 'program':
      return ['-Xms16m', `-Xmx${options.heapMb}m`];
    case 'jshell':
      return ['-Xms64m', `-Xmx${options.heapMb}m`, ...LATE_C2_ARGUMENTS];
    case 'clone':
      return ['-Xms32m', `-Xmx${TOOL_HEAP_MB}m`, ...CLONE_ARGUMENTS];
    case 'tooling':
    case 'maven':
      return ['-Xms32m', `-Xmx${TOOL_HEAP_MB}m`, '-XX:TieredStopAtLevel=1'];
  }
}
