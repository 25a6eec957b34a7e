import { parse } from 'smol-toml';
import { z } from 'zod';
import type { Value } from './expressions';

const versionSchema = z.union([
  z.string(),
  z
    .object({ ref: z.string(), strictly: z.string(), require: z.string(), prefer: z.string() })
    .partial(),
]);

const entrySchema = z.union([
  z.string(),
  z
    .object({
      id: z.string(),
      module: z.string(),
      group: z.string(),
      name: z.string(),
      version: versionSchema,
    })
    .partial(),
]);

const catalogSchema = z.object({
  versions: z.record(z.string(), versionSchema).default({}),
  libraries: z.record(z.string(), entrySchema).default({}),
  plugins: z.record(z.string(), entrySchema).default({}),
  bundles: z.record(z.string(), z.array(z.string())).default({}),
});

/** An entry that has the wrong type, or that refers to an alias that the catalog lacks. */
export class InvalidCatalogEntryError extends Error {
  readonly line: number;

  constructor(source: string, alias: string) {
    const lines = source.split('\n');
    const index = Math.max(
      lines.findIndex((line) => line.split(/[^\w.-]+/).includes(alias)),
      0,
    );
    super(lines[index].trim());
    this.line = index + 1;
  }
}

/**
 * Returns the value of each accessor of a TOML version catalog, such as `junit.bom` or
 * `versions.junit`, in string notation. Throws `TomlError` or `InvalidCatalogEntryError`.
 */
export function parseVersionCatalog(source: string): Map<string, Value> {
  const result = catalogSchema.safeParse(parse(source));
  if (!result.success) {
    const [section, alias = section] = result.error.issues[0].path;
    throw new InvalidCatalogEntryError(source, String(alias));
  }
  const { versions, libraries, plugins, bundles } = result.data;
  const accessors = new Map<string, Value>();

  function getReference(prefix: string, alias: string): string {
    const value = accessors.get(prefix + toAccessor(alias));
    if (typeof value !== 'string') throw new InvalidCatalogEntryError(source, alias);
    return value;
  }

  function formatVersion(version: z.infer<typeof versionSchema> = ''): string {
    if (typeof version === 'string') return version;
    if (version.ref !== undefined) return getReference('versions.', version.ref);
    return version.prefer ?? version.strictly ?? version.require ?? '';
  }

  function formatEntry(entry: z.infer<typeof entrySchema>): string {
    if (typeof entry === 'string') return entry;
    const name = entry.id ?? entry.module ?? `${entry.group ?? ''}:${entry.name ?? ''}`;
    return `${name}:${formatVersion(entry.version)}`;
  }

  function addAccessors<Entry>(
    prefix: string,
    entries: Record<string, Entry>,
    format: (entry: Entry) => Value,
  ): void {
    for (const [alias, entry] of Object.entries(entries)) {
      accessors.set(prefix + toAccessor(alias), format(entry));
    }
  }

  addAccessors('versions.', versions, formatVersion);
  addAccessors('', libraries, formatEntry);
  addAccessors('plugins.', plugins, formatEntry);
  addAccessors('bundles.', bundles, (aliases) => aliases.map((alias) => getReference('', alias)));
  return accessors;
}

function toAccessor(alias: string): string {
  return alias.replace(/[-_]/g, '.');
}
