import { execSync } from 'node:child_process';

/** Returns `CHROMIUM_PATH`, or the path of the `chromium` on PATH. */
export function findChromium(): string {
  return process.env.CHROMIUM_PATH ?? execSync('command -v chromium', { encoding: 'utf8' }).trim();
}
