const WORD_START_PATTERN = /(?=\p{Lu})|_/u;

function matchesCamelHumps(name: string, prefix: string): boolean {
  const words = name.split(WORD_START_PATTERN).map((word) => word.toLowerCase());
  let nextWordIndex = 0;
  return prefix.split(WORD_START_PATTERN).every((hump) => {
    const wordIndex = words.findIndex(
      (word, index) => index >= nextWordIndex && word.startsWith(hump.toLowerCase()),
    );
    nextWordIndex = wordIndex + 1;
    return wordIndex >= 0;
  });
}

/** Returns 0 for the best kind of match, a greater number for a weaker one, and null for none. */
function getMatchRank(name: string, prefix: string): number | null {
  if (name === prefix) return 0;
  if (name.startsWith(prefix)) return 1;
  if (name.toLowerCase().startsWith(prefix.toLowerCase())) return 2;
  if (name.toLowerCase().includes(`_${prefix.toLowerCase()}`)) return 3;
  return matchesCamelHumps(name, prefix) ? 3 : null;
}

/** Returns the `items` that match `prefix`, best match first and otherwise in their given order. */
export function narrowItems<Item extends { filterText: string }>(
  items: Item[],
  prefix: string,
): Item[] {
  const itemsByRank: Item[][] = [[], [], [], []];
  for (const item of items) {
    const rank = getMatchRank(item.filterText, prefix);
    if (rank !== null) itemsByRank[rank].push(item);
  }
  return itemsByRank.flat();
}
