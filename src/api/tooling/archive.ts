import { defineRequest } from '../rpc/protocol';

interface ArchivePaths {
  archivePath: string;
  directory: string;
}

/** `projectDirectory` is `directory`, or the wrapping directory in it that holds the project. */
export const extractArchiveRequest = defineRequest<
  ArchivePaths & { limits: { maxEntryCount: number; maxMegabytes: number } },
  { projectDirectory: string }
>('archive/extract');

export const createArchiveRequest = defineRequest<ArchivePaths, { fileCount: number }>(
  'archive/create',
);
