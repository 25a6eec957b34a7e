import type { Diagnostic } from '../diagnostics/diagnostic';
import { AppError } from '../errors';
import type { BuildModel, BuildProblem, MissingArtifact } from './buildModel';

export function findBuildFileError(model: BuildModel): BuildProblem | undefined {
  return model.problems.find(({ severity }) => severity === 'error');
}

export function listMissingArtifacts(model: BuildModel, includeTests: boolean): MissingArtifact[] {
  return model.missingArtifacts.filter(({ isTestOnly }) => includeTests || !isTestOnly);
}

/** Throws BUILD_FILE_INVALID or MISSING_ARTIFACTS if `model` cannot be compiled. */
export function assertBuildable(model: BuildModel, includeTests: boolean): void {
  const error = findBuildFileError(model);
  if (error) {
    const { path, line, code, detail } = error;
    throw new AppError('BUILD_FILE_INVALID', `${path}:${line}: ${code} ${detail}`, { path, line });
  }
  const coordinates = listMissingArtifacts(model, includeTests)
    .map((artifact) => artifact.coordinates)
    .join(', ');
  if (coordinates !== '') {
    throw new AppError('MISSING_ARTIFACTS', `Not in the cache: ${coordinates}`, { coordinates });
  }
}

/** Returns the problems of the build files and each missing artifact, spanning their whole lines. */
export function listBuildDiagnostics(projectId: string, model: BuildModel): Diagnostic[] {
  const missingArtifacts = listMissingArtifacts(model, false).map(
    ({ coordinates, path, line }) =>
      ({ severity: 'error', code: 'MISSING_ARTIFACT', detail: coordinates, path, line }) as const,
  );
  return [...model.problems, ...missingArtifacts].map(({ severity, code, detail, path, line }) => ({
    projectId,
    path,
    line,
    col: 1,
    endLine: line,
    endCol: Number.MAX_SAFE_INTEGER,
    severity,
    code,
    message: detail,
    details: { detail },
  }));
}
