import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { IconButton, ListGroup, ListRow, SectionHeader } from '@/components';
import { limitsText } from '@/i18n/limits';

import { MuteSymbolSheet } from './MuteSymbolSheet';

type Props = {
  mutedSymbols: string[];
  scannedSymbols: Schemas['ScannedSymbol'][];
  disabled: boolean;
  onChange: (mutedSymbols: string[]) => void;
};

const text = limitsText.muted;

export function MutedSymbolsSection({ mutedSymbols, scannedSymbols, disabled, onChange }: Props) {
  const [isSearching, setIsSearching] = useState(false);

  function muteSymbol(symbol: string) {
    setIsSearching(false);
    onChange([...mutedSymbols, symbol]);
  }

  function unmuteSymbol(symbol: string) {
    onChange(mutedSymbols.filter((mutedSymbol) => mutedSymbol !== symbol));
  }

  return (
    <>
      <SectionHeader title={text.title} />
      <ListGroup>
        {scannedSymbols
          .filter(({ symbol }) => mutedSymbols.includes(symbol))
          .map(({ symbol, companyName }) => (
            <ListRow
              key={symbol}
              icon="bell-off"
              title={symbol}
              subtitle={companyName}
              trailing={
                <IconButton
                  icon="x"
                  label={text.unmute(symbol)}
                  disabled={disabled}
                  onPress={() => unmuteSymbol(symbol)}
                />
              }
            />
          ))}
        <ListRow
          icon="plus"
          iconTone="accent"
          title={text.add}
          subtitle={text.addHint}
          disabled={disabled}
          onPress={() => setIsSearching(true)}
        />
      </ListGroup>
      {isSearching && (
        <MuteSymbolSheet
          mutedSymbols={mutedSymbols}
          scannedSymbols={scannedSymbols}
          onSelect={muteSymbol}
          onDismiss={() => setIsSearching(false)}
        />
      )}
    </>
  );
}
