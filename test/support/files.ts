import { mkdirSync, mkdtempSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { registerCleanup } from './cleanup';

export type FileContents = Record<string, string | Uint8Array>;

/** Creates a directory that the next `runCleanups` deletes. */
export function createTemporaryDirectory(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'cortado-')));
  registerCleanup(() => rmSync(directory, { recursive: true, force: true, maxRetries: 5 }));
  return directory;
}

/** Writes `files`, whose keys are paths relative to `directory`. */
export function writeFiles(directory: string, files: FileContents): void {
  for (const [relativePath, content] of Object.entries(files)) {
    const filePath = path.join(directory, relativePath);
    mkdirSync(path.dirname(filePath), { recursive: true });
    writeFileSync(filePath, content);
  }
}
