import type { FindMatch } from './findMatch';

export interface FileHeaderRow {
  type: 'file';
  path: string;
  matchCount: number;
  isCollapsed: boolean;
}

export type MatchListRow = FileHeaderRow | { type: 'match'; match: FindMatch };

/** Returns a header for each file, in order of first match, followed by that file's matches. */
export function groupMatchesByFile(
  matches: readonly FindMatch[],
  collapsedPaths: readonly string[],
): MatchListRow[] {
  const matchesByPath = new Map(matches.map(({ path }): [string, FindMatch[]] => [path, []]));
  for (const match of matches) matchesByPath.get(match.path)?.push(match);

  return [...matchesByPath].flatMap(([path, fileMatches]): MatchListRow[] => {
    const isCollapsed = collapsedPaths.includes(path);
    const matchRows = isCollapsed
      ? []
      : fileMatches.map((match) => ({ type: 'match' as const, match }));
    return [{ type: 'file', path, matchCount: fileMatches.length, isCollapsed }, ...matchRows];
  });
}
