import type { TypeKind } from '../files/fileNode';

export const FIND_SCOPES = ['classes', 'text', 'files'] as const;

export type FindScope = (typeof FIND_SCOPES)[number];

export interface FindOptions {
  query: string;
  scope: FindScope;
  isCaseSensitive: boolean;
  isWholeWord: boolean;
  isRegex: boolean;
  /** Comma-separated globs. One that starts with `!` excludes. */
  fileMask: string;
}

/** A line or a name, with the offsets of the match in it. */
export interface MatchPreview {
  text: string;
  matchStart: number;
  matchEnd: number;
}

export interface FindMatch {
  path: string;
  /** 1-based, as is `col`. */
  line: number;
  col: number;
  preview: MatchPreview;
  /** Present in the Classes scope. */
  typeKind?: TypeKind;
}

export interface FindResult {
  matches: FindMatch[];
  /** Whether the cap of 1,000 matches applied. */
  isTruncated: boolean;
  /** The files that were too large to search. */
  oversizedPaths: string[];
}
