import type { Schemas } from '@/api/types';

type ScannedSymbol = Schemas['ScannedSymbol'];

/** Removes case, accents, spaces and punctuation: " $Coca-Cola" → "cocacola". */
function normalizeText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** Symbols that start with `query`, then companies whose name contains it. */
export function searchSymbols(entries: ScannedSymbol[], query: string): ScannedSymbol[] {
  const normalizedQuery = normalizeText(query);
  const symbolMatches = entries.filter(({ symbol }) =>
    normalizeText(symbol).startsWith(normalizedQuery),
  );
  const nameMatches = entries.filter(({ companyName }) =>
    normalizeText(companyName).includes(normalizedQuery),
  );
  return [...new Set([...symbolMatches, ...nameMatches])];
}
