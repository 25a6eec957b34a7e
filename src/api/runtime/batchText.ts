/**
 * Regroups `chunks` into at least one batch, each of at most `batchLength` UTF-16 code units.
 * Each batch is encoded by itself, so none ends inside a surrogate pair.
 */
export function* batchText(chunks: Iterable<string>, batchLength: number): Generator<string> {
  let pendingChunks: string[] = [];
  let pendingLength = 0;
  for (const chunk of chunks) {
    pendingChunks.push(chunk);
    pendingLength += chunk.length;
    if (pendingLength <= batchLength) continue;

    const text = pendingChunks.join('');
    let start = 0;
    while (text.length - start > batchLength) {
      const limit = start + batchLength;
      const end = isHighSurrogate(text.charCodeAt(limit - 1)) ? limit - 1 : limit;
      yield text.slice(start, end);
      start = end;
    }
    pendingChunks = [text.slice(start)];
    pendingLength = text.length - start;
  }
  yield pendingChunks.join('');
}

function isHighSurrogate(codeUnit: number): boolean {
  return codeUnit >= 0xd800 && codeUnit <= 0xdbff;
}
