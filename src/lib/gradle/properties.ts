const LINE_CONTINUATION = /\\\n\s*/g;
const ENTRY = /^[^\S\n]*([^\s#!=:][^\s=:]*)[^\S\n]*[=:]?(.*)/gm;

/** Parses the entries of a `gradle.properties` file. */
export function parseProperties(source: string): Map<string, string> {
  const entries = source.replace(LINE_CONTINUATION, '').matchAll(ENTRY);
  return new Map(
    Array.from(entries, ([, key, value]) => [key, value.trim().replace(/\\(.)/g, '$1')]),
  );
}
