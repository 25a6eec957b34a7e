export interface Head {
  kind: 'branch' | 'tag' | 'commit';
  /** The short name of the ref, or the abbreviated id of the commit. */
  name: string;
}

export interface NamedRef {
  /** Such as `origin/main`. */
  name: string;
  /** Such as `refs/remotes/origin/main`. */
  fullName: string;
}

export interface GitRef extends NamedRef {
  kind: 'branch' | 'remoteBranch' | 'tag';
  /** The time of the ref's commit, in milliseconds since the epoch. */
  committedAt: number;
}

/** A file that differs from HEAD. */
export interface Change {
  path: string;
  kind: 'added' | 'modified' | 'deleted';
}

export interface RepositoryStatus {
  head: Head;
  /** Absent before the first commit. */
  lastCommitSubject?: string;
  remoteUrl?: string;
  /** The remote branch that the current branch tracks, as last fetched. */
  upstream?: NamedRef & { aheadCount: number; behindCount: number };
  changes: Change[];
}

export interface DiffLine {
  /** A `hunk` has no text, and precedes each run of lines. */
  kind: 'hunk' | 'context' | 'added' | 'removed';
  /** 1-based; in HEAD for a removed line, and otherwise in the working tree. */
  lineNumber: number;
  text: string;
}

export interface FileDiff {
  /** Only `text` has `lines`. */
  kind: 'text' | 'binary' | 'tooLarge';
  lines: DiffLine[];
}

export function isCheckedOut(ref: GitRef, head: Head): boolean {
  return ref.kind === head.kind && ref.name === head.name;
}
