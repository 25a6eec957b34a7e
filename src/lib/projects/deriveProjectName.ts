import { MAX_PROJECT_NAME_LENGTH, normalizeName } from './names';

/** Returns a valid project name that resembles the name of a repository or an archive. */
export function deriveProjectName(sourceName: string): string {
  const words = normalizeName(sourceName)
    .slice(0, MAX_PROJECT_NAME_LENGTH)
    .match(/[\p{L}\p{Nd}_]+/gu);
  return words?.join('-') ?? 'project';
}
