import type { Schemas } from '@/api/types';
import { Banner, Button, ListGroup, ListRow, Sheet } from '@/components';
import { commonText } from '@/i18n/common';
import { disconnectText } from '@/i18n/settings';

type Props = { result: Schemas['DisconnectResult']; brokerageName: string; onClose: () => void };

export function DisconnectResultSheet({ result, brokerageName, onClose }: Props) {
  const { openPositionCount, tokenRevoked, unconfirmedSymbols } = result;
  const accessText = tokenRevoked
    ? disconnectText.accessRevoked
    : disconnectText.accessErased(brokerageName);

  return (
    <Sheet
      visible
      title={disconnectText.resultTitle}
      onDismiss={onClose}
      footer={<Button label={commonText.done} onPress={onClose} />}
    >
      {unconfirmedSymbols.length > 0 && (
        <Banner
          tone="loss"
          icon="alert-triangle"
          message={disconnectText.unconfirmedStops(unconfirmedSymbols, brokerageName)}
        />
      )}
      <ListGroup plain>
        {openPositionCount > 0 && (
          <ListRow
            icon="pie-chart"
            {...disconnectText.remainingPositions(openPositionCount, brokerageName)}
          />
        )}
        <ListRow icon="key" {...accessText} />
      </ListGroup>
    </Sheet>
  );
}
