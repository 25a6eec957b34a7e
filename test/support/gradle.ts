import type { DeclaredDependency } from '@/lib/build/declaredModule';
import { readGradleBuild } from '@/lib/gradle/readGradleBuild';

/** Reads the Gradle build of a project in `/project` that consists of `files`. */
export async function readGradleFiles(files: Record<string, string>, buildRoot = '') {
  const { settings, modules } = await readGradleBuild(
    {
      rootPath: '/project',
      readText: async (path) => files[path] ?? null,
      listFiles: async (directory) =>
        Object.keys(files).filter((path) => path.startsWith(`${directory}/`)),
    },
    buildRoot,
  );
  return { ...settings, modules, lastModule: modules[modules.length - 1] };
}

export function listCoordinates(dependencies: DeclaredDependency[]): string[] {
  return dependencies.map(
    ({ groupId, artifactId, version }) => `${groupId}:${artifactId}:${version}`,
  );
}
