import { type ComponentProps, useState } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { showToast, SwitchRow } from '@/components';
import { settingsText } from '@/i18n/settings';
import { useUpdateMe } from '@/query/me';

type Props = Pick<ComponentProps<typeof SwitchRow>, 'icon' | 'title' | 'subtitle'> & {
  user: Schemas['UserRecord'];
  name: 'notificationsOn' | 'tradeAlertsOn' | 'defaultProtectiveExits';
};

/** Moves at once, and moves back if the server does not store the new value. */
export function PreferenceSwitch({ user, name, ...rowProps }: Props) {
  const { mutateAsync: updateMe } = useUpdateMe();
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function saveValue(value: boolean) {
    setPendingValue(value);
    try {
      // onSettled runs only for the latest call, so an earlier response cannot move the switch.
      await updateMe({ [name]: value }, { onSettled: () => setPendingValue(undefined) });
    } catch (error) {
      showToast({
        kind: 'error',
        message: settingsText.saveFailed,
        detail: getErrorMessage(error),
      });
    }
  }

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? user[name]}
      onChange={(value) => void saveValue(value)}
    />
  );
}
