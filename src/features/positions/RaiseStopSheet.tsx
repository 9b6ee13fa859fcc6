import { z } from 'zod';

import { Banner, Button, ListGroup, ModeBadge, Sheet, TextField, ValueRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatMoney } from '@/lib/format-number';
import { type Position, useRaiseStop } from '@/query/positions';
import { useMutationForm } from '@/query/use-mutation-form';

import { useLastPrice } from './valuation';

type Props = { position: Position; onClose: () => void };

const { raiseStop: text } = positionsText;

// The server parses the price and checks it against the current stop and a fresh quote.
const schema = z.object({ stopPrice: z.string().trim().min(1, text.required) });

export function RaiseStopSheet({ position, onClose }: Props) {
  const lastPrice = useLastPrice(position);
  const { control, submitForm, isSubmitting, errorMessage } = useMutationForm({
    schema,
    defaultValues: { stopPrice: '' },
    mutation: useRaiseStop(position.id),
    onSuccess: onClose,
  });

  return (
    <Sheet
      visible
      onDismiss={onClose}
      badge={<ModeBadge mode={position.mode} />}
      title={text.sheetTitle(position.symbol)}
      footer={<Button label={text.title} loading={isSubmitting} onPress={submitForm} />}
    >
      <TextField
        control={control}
        name="stopPrice"
        label={text.field}
        hint={text.hint}
        prefix="$"
        inputMode="decimal"
        autoFocus
        onSubmitEditing={submitForm}
      />
      {errorMessage !== undefined && <Banner tone="loss" message={errorMessage} />}
      <ListGroup plain>
        <ValueRow label={text.currentPrice} value={formatMoney(lastPrice)} />
        <ValueRow label={text.currentStop} value={formatMoney(position.stopPrice)} />
      </ListGroup>
    </Sheet>
  );
}
