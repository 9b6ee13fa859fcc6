import { useForm, useWatch } from 'react-hook-form';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, Sheet, Text, TextField } from '@/components';
import { limitsText } from '@/i18n/limits';

import { searchSymbols } from './search-symbols';

type Props = {
  mutedSymbols: string[];
  scannedSymbols: Schemas['ScannedSymbol'][];
  onSelect: (symbol: string) => void;
  onDismiss: () => void;
};

const text = limitsText.muted;

// Few enough to fit above the keyboard.
const MAX_RESULT_COUNT = 5;
const MAX_QUERY_LENGTH = 40;

export function MuteSymbolSheet({ mutedSymbols, scannedSymbols, onSelect, onDismiss }: Props) {
  const { control } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' });
  const matches = searchSymbols(scannedSymbols, query);

  return (
    <Sheet visible title={text.add} onDismiss={onDismiss}>
      <TextField
        control={control}
        name="query"
        label={text.searchLabel}
        autoFocus
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxLength={MAX_QUERY_LENGTH}
      />
      <ListGroup plain>
        {matches.slice(0, MAX_RESULT_COUNT).map(({ symbol, companyName }) => {
          const isMuted = mutedSymbols.includes(symbol);
          return (
            <ListRow
              key={symbol}
              title={symbol}
              value={isMuted ? text.alreadyMuted : companyName}
              showChevron={false}
              disabled={isMuted}
              onPress={() => onSelect(symbol)}
            />
          );
        })}
      </ListGroup>
      {matches.length === 0 && <Text color="textSecondary">{text.noMatch(query.trim())}</Text>}
      {matches.length > MAX_RESULT_COUNT && (
        <Text variant="label" color="textSecondary">
          {text.moreMatches(matches.length - MAX_RESULT_COUNT)}
        </Text>
      )}
    </Sheet>
  );
}
