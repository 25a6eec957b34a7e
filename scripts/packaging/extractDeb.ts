import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runCommand } from '../support/commands';

const AR_MAGIC = '!<arch>\n';
const AR_HEADER_BYTES = 60;

/** Extracts the files that `debFile` installs. A .deb is an `ar` archive that holds them in a tar. */
export function extractDeb(debFile: string, outputDirectory: string): void {
  const archive = readFileSync(debFile);
  let offset = AR_MAGIC.length;
  while (offset + AR_HEADER_BYTES <= archive.length) {
    const name = archive.toString('ascii', offset, offset + 16);
    const size = Number(archive.toString('ascii', offset + 48, offset + 58));
    offset += AR_HEADER_BYTES;
    if (name.startsWith('data.tar'))
      return extractTar(archive.subarray(offset, offset + size), outputDirectory);
    // Members are padded to an even length.
    offset += size + (size % 2);
  }
  throw new Error(`${debFile} has no data.tar member.`);
}

/** Uses a file, because GNU tar detects the compression of a file but not of a pipe. */
function extractTar(content: Buffer, outputDirectory: string): void {
  const tarFile = path.join(outputDirectory, 'data-archive');
  mkdirSync(outputDirectory, { recursive: true });
  writeFileSync(tarFile, content);
  runCommand('tar', ['-xf', tarFile], outputDirectory);
  rmSync(tarFile);
}
