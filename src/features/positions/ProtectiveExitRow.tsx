import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '@/api/errors';
import { ListRow, showToast, SwitchRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import { type PositionDetail, useUpdatePosition } from '@/query/positions';

type Props = { position: PositionDetail; disabled: boolean };

const { protectiveExit: text } = positionsText;

export function ProtectiveExitRow({ position, disabled }: Props) {
  const navigation = useNavigation();
  const update = useUpdatePosition(position.id);

  if (!position.canTrail) {
    return (
      <ListRow
        icon="lock"
        title={text.title}
        subtitle={text.locked}
        onPress={() => navigation.navigate('Plans')}
      />
    );
  }

  function saveValue(protectiveExitOn: boolean) {
    update.mutate(
      { protectiveExitOn },
      {
        onError: (error) =>
          showToast({ kind: 'error', message: text.failed, detail: getErrorMessage(error) }),
      },
    );
  }

  return (
    <SwitchRow
      icon="trending-up"
      title={text.title}
      subtitle={text.subtitle}
      value={update.isPending ? update.variables.protectiveExitOn : position.protectiveExitOn}
      disabled={disabled || update.isPending}
      onChange={saveValue}
    />
  );
}
