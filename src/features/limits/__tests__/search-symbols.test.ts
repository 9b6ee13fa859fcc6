import { createLimitsResponse } from '@test/factories/limits';

import { searchSymbols } from '../search-symbols';

const { scannedSymbols } = createLimitsResponse();

function listMatches(query: string) {
  return searchSymbols(scannedSymbols, query).map(({ symbol }) => symbol);
}

test.each([
  [' $tsla ', 'TSLA'],
  ['Téslà', 'TSLA'],
  ['coca cola', 'KO'],
])('finds %p', (query, expectedSymbol) => {
  expect(listMatches(query)).toEqual([expectedSymbol]);
});

test('lists a matching symbol before a matching company name', () => {
  expect(listMatches('v')).toEqual(['V', 'AMD']);
});
