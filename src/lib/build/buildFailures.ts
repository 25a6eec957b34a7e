import type { Diagnostic } from '../diagnostics/diagnostic';
import { AppError } from '../errors';
import type { BuildModel, BuildProblem, MissingArtifact } from './buildModel';

export function findBuildFileError(model: BuildModel): BuildProblem | undefined {
  return model.problems.find(({ severity }) => severity === 'error');
}

export function listMissingArtifacts(model: BuildModel, includeTests: boolean): MissingArtifact[] {
  return model.missingArtifacts.filter(({ isTestOnly }) => includeTests || !isTestOnly);
}

export function assertValidBuildFiles(model: BuildModel): void {
  const error = findBuildFileError(model);
  if (!error) return;
  const { path, line, code, detail } = error;
  throw new AppError('BUILD_FILE_INVALID', `${path}:${line}: ${code} ${detail}`, { path, line });
}

/** Throws BUILD_FILE_INVALID or MISSING_ARTIFACTS if `model` cannot be compiled. */
export function assertBuildable(model: BuildModel, includeTests: boolean): void {
  assertValidBuildFiles(model);
  assertNoneMissing('MISSING_ARTIFACTS', listMissingArtifacts(model, includeTests));
}

/** Throws BUILD_FILE_INVALID or ARTIFACTS_NOT_FOUND if a download left `model` incomplete. */
export function assertResolved(model: BuildModel): void {
  assertValidBuildFiles(model);
  assertNoneMissing('ARTIFACTS_NOT_FOUND', model.missingArtifacts);
}

function assertNoneMissing(code: string, artifacts: MissingArtifact[]): void {
  if (artifacts.length === 0) return;
  const coordinates = artifacts.map((artifact) => artifact.coordinates).join(', ');
  throw new AppError(code, `Not in the cache: ${coordinates}`, { coordinates });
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
