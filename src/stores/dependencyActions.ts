import { ARTIFACT_INDEX_TIMEOUT_MS, type IndexedArtifact } from '@/api/artifactIndex';
import { assertOnline } from '@/api/assertOnline';
import { listVersionsRequest } from '@/api/tooling/dependencies';
import { assertValidBuildFiles } from '@/lib/build/buildFailures';
import {
  createNotEditableError,
  type BuildFileEditor,
  type ExistingDependency,
} from '@/lib/build/buildFileEdits';
import type { Dependency } from '@/lib/build/buildModel';
import {
  formatLibrary,
  hasValidCoordinates,
  isSameLibrary,
  type Library,
  type LibraryVersion,
  type NewDependency,
} from '@/lib/build/coordinates';
import { AppError, hasErrorCode } from '@/lib/errors';
import { createGradleEditor } from '@/lib/gradle/gradleEditor';
import { getDsl } from '@/lib/gradle/tokens';
import type { OffsetEdit } from '@/lib/lsp/positions';
import { pomEditor } from '@/lib/maven/pomEditor';
import { createBuildModelStore } from './buildModelStore';
import type { AppContainer } from './container';
import { createDocumentsStore } from './documentsStore';
import { createToolingClient } from './toolingClient';

/** Each edit saves the build file, with any text that was unsaved, and reloads the model. */
export interface DependencyActions {
  searchLibraries(query: string, signal: AbortSignal): Promise<IndexedArtifact[]>;
  /** Returns the published versions, highest first. */
  listVersions(library: Library, signal: AbortSignal): Promise<string[]>;
  addDependency(buildFilePath: string, dependency: NewDependency): Promise<void>;
  removeDependency(dependency: Dependency): Promise<void>;
  changeVersion(dependency: Dependency, version: string): Promise<void>;
}

export function createDependencyActions(container: AppContainer): DependencyActions {
  const { artifactIndex, javaRuntime, networkMonitor } = container.services;
  const documentsStore = container.get(createDocumentsStore);
  const buildModelStore = container.get(createBuildModelStore);

  /** Saves first, so that the lines of the result are those of the buffers. */
  async function listCurrentDependencies(): Promise<Dependency[]> {
    await documentsStore.getState().saveAll();
    const model = await buildModelStore.getState().getCurrentModel();
    assertValidBuildFiles(model);
    return model.dependencies;
  }

  async function locateDependency(dependency: Dependency): Promise<ExistingDependency> {
    const siblings = (await listCurrentDependencies()).filter(
      ({ path }) => path === dependency.path,
    );
    const matches = siblings.filter(
      (other) => isSameLibrary(other, dependency) && other.scope === dependency.scope,
    );
    const current = matches.find(({ line }) => line === dependency.line) ?? matches.at(0);
    if (!current) throw createNotEditableError(dependency);
    return {
      ...current,
      sharesLine: siblings.some(
        (other) => other.line === current.line && !isSameLibrary(other, current),
      ),
    };
  }

  async function editBuildFile(
    path: string,
    createEdit: (editor: BuildFileEditor, text: string) => OffsetEdit,
  ): Promise<void> {
    const editor = path.endsWith('.xml') ? pomEditor : createGradleEditor(getDsl(path));
    await documentsStore
      .getState()
      .editFile(path, (document) => createEdit(editor, document.toString()));
    await buildModelStore.getState().reloadModel();
  }

  return {
    async searchLibraries(query, signal) {
      await assertOnline(networkMonitor);
      return artifactIndex.searchArtifacts(query, signal);
    },

    async listVersions({ groupId, artifactId }, signal) {
      const controller = new AbortController();
      signal.addEventListener('abort', () => controller.abort());
      await assertOnline(networkMonitor);
      const timer = setTimeout(() => controller.abort(), ARTIFACT_INDEX_TIMEOUT_MS);
      const params = { homeDirectory: javaRuntime.directories.home, groupId, artifactId };
      try {
        return await container
          .get(createToolingClient)
          .request(listVersionsRequest, params, { signal: controller.signal });
      } catch (error) {
        if (signal.aborted || !hasErrorCode(error, 'CANCELLED')) throw error;
        throw new AppError(
          'ARTIFACT_INDEX_TIMEOUT',
          `No response in ${ARTIFACT_INDEX_TIMEOUT_MS} ms`,
        );
      } finally {
        clearTimeout(timer);
      }
    },

    async addDependency(path, dependency) {
      assertValidCoordinates(dependency);
      // Gradle allows one declaration per configuration, and Maven one in all.
      const isDuplicate = (other: Dependency): boolean =>
        other.path === path &&
        isSameLibrary(other, dependency) &&
        (path.endsWith('.xml') || other.scope === dependency.scope);
      if ((await listCurrentDependencies()).some(isDuplicate)) {
        throw new AppError(
          'DEPENDENCY_EXISTS',
          `${path} already declares ${formatLibrary(dependency)}`,
          { name: dependency.artifactId, path },
        );
      }
      await editBuildFile(path, (editor, text) => editor.addDependency(text, dependency));
    },

    async removeDependency(dependency) {
      const existing = await locateDependency(dependency);
      await editBuildFile(existing.path, (editor, text) => editor.removeDependency(text, existing));
    },

    async changeVersion(dependency, version) {
      assertValidCoordinates({ ...dependency, version });
      const existing = await locateDependency(dependency);
      await editBuildFile(existing.path, (editor, text) =>
        editor.changeVersion(text, existing, version),
      );
    },
  };
}

function assertValidCoordinates(library: LibraryVersion): void {
  if (hasValidCoordinates(library)) return;
  const coordinates = `${formatLibrary(library)}:${library.version}`;
  throw new AppError('COORDINATES_INVALID', `Invalid coordinates ${coordinates}`, { coordinates });
}
