import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { startLoopbackServer } from '../../dev/loopbackServer';
import { runCommand } from '../../scripts/support/commands';
import { registerCleanup } from '../support/cleanup';
import { createTemporaryDirectory } from '../support/files';

/** Returns a .deb that installs the contents of `rootDirectory`. */
export function createDeb(rootDirectory: string, tarOptions: string[] = []): Buffer {
  const tarFile = `${createTemporaryDirectory()}/data`;
  runCommand('tar', [...tarOptions, '-cf', tarFile, '.'], rootDirectory);
  return Buffer.concat([
    Buffer.from('!<arch>\n'),
    ...encodeArMember('debian-binary/', Buffer.from('2.0\n')),
    ...encodeArMember('control.tar/', Buffer.from('odd')),
    ...encodeArMember('data.tar/', readFileSync(tarFile)),
  ]);
}

/** Serves `debs`, keyed by package name, on loopback. Changing `files` changes what is served. */
export async function startAptRepository(debs: Record<string, Buffer>) {
  const files = new Map<string, Buffer | string>();
  const stanzas = Object.entries(debs).map(([name, deb]) => {
    files.set(`/pool/${name}.deb`, deb);
    const sha256 = createHash('sha256').update(deb).digest('hex');
    return `Package: ${name}\nVersion: 1.0\nFilename: pool/${name}.deb\nSHA256: ${sha256}\n`;
  });
  files.set('/dists/stable/main/binary-aarch64/Packages', stanzas.join('\n'));

  const server = await startLoopbackServer((request, response) => {
    response.writeHead(files.has(request.url) ? 200 : 404).end(files.get(request.url));
  });
  registerCleanup(server.close);

  const directory = createTemporaryDirectory();
  const options = {
    repositoryUrl: server.origin,
    lockFile: `${directory}/runtime.lock.json`,
    downloadDirectory: `${directory}/downloads`,
  };
  return { files, options };
}

function encodeArMember(name: string, content: Buffer): Buffer[] {
  const header = `${name.padEnd(48)}${String(content.length).padEnd(10)}\`\n`;
  return [Buffer.from(header), content, Buffer.alloc(content.length % 2, '\n')];
}
