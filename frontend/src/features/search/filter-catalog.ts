import type { CatalogEntry } from '@/generated';

function normalizeText(text: string): string {
  return text.toUpperCase().replace(/[\s./_,&'’-]/g, '');
}

/**
 * Returns the markets whose symbol, name or alias matches `text`, exact matches first.
 * It stands in for the server's search, which also removes brokers' prefixes and suffixes.
 */
export function filterCatalog(catalog: CatalogEntry[], text: string): CatalogEntry[] {
  const key = normalizeText(text);
  if (key === '') return [];
  const isExact = (spelling: string) => normalizeText(spelling) === key;
  const isPrefixed = (spelling: string) => normalizeText(spelling).startsWith(key);

  const matchersByRank: ((market: CatalogEntry) => boolean)[] = [
    ({ symbol, name, aliases }) => [symbol, name, ...aliases].some(isExact),
    ({ symbol }) => isPrefixed(symbol),
    ({ name }) => [name, ...name.split(' ')].some(isPrefixed),
    ({ aliases }) => aliases.some(isPrefixed),
  ];
  return [...new Set(matchersByRank.flatMap((isMatch) => catalog.filter(isMatch)))];
}
