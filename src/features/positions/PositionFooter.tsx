import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '@/api/errors';
import { Button, showToast } from '@/components';
import { positionsText } from '@/i18n/positions';
import { type PositionDetail, useCancelClose } from '@/query/positions';

import { ClosePositionButton } from './ClosePositionButton';

type Props = { position: PositionDetail; disabled: boolean };

const { close: closeText, protection: protectionText } = positionsText;

/** The main action of an open position. */
export function PositionFooter({ position, disabled }: Props) {
  const navigation = useNavigation();
  const cancelClose = useCancelClose(position.id);

  function cancelSale() {
    cancelClose.mutate(undefined, {
      onError: (error) =>
        showToast({
          kind: 'error',
          message: closeText.cancelFailed,
          detail: getErrorMessage(error),
        }),
    });
  }

  if (position.isReadOnly) {
    return (
      <Button
        label={protectionText.reconnect}
        onPress={() => navigation.navigate('ConnectBrokerage', { mode: position.mode })}
      />
    );
  }
  // A suspected split holds back an earlier close request until the user repeats it.
  if (position.closeRequestedAt === null || position.alert?.code === 'split_suspected') {
    return <ClosePositionButton position={position} disabled={disabled} />;
  }
  if (position.canCancelClose) {
    return (
      <Button
        label={closeText.cancel}
        variant="secondary"
        disabled={disabled}
        loading={cancelClose.isPending}
        onPress={cancelSale}
      />
    );
  }
  return null;
}
