import type { ComponentProps } from 'react';

import { getErrorMessage } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { showToast, SwitchRow } from '@/components';
import { settingsText } from '@/i18n/settings';
import { useUpdateMe } from '@/query/me';

type Props = Pick<ComponentProps<typeof SwitchRow>, 'icon' | 'title' | 'subtitle'> & {
  user: Schemas['UserRecord'];
  name: 'notificationsOn' | 'tradeAlertsOn' | 'defaultProtectiveExits';
};

function showSaveFailure(error: unknown) {
  showToast({ kind: 'error', message: settingsText.saveFailed, detail: getErrorMessage(error) });
}

/** Moves at once, and moves back if the server does not store the new value. */
export function PreferenceSwitch({ user, name, ...rowProps }: Props) {
  // Unlike mutate's callbacks, the promise also reports a failure after the screen has closed.
  const { mutateAsync: updateMe, isPending, variables } = useUpdateMe();
  const pendingValue = isPending ? variables[name] : undefined;

  return (
    <SwitchRow
      {...rowProps}
      value={pendingValue ?? user[name]}
      onChange={(value) => void updateMe({ [name]: value }).catch(showSaveFailure)}
    />
  );
}
