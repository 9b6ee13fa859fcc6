import { useState } from 'react';

import { ListGroup, ListRow, SectionHeader } from '@/components';
import { deletionText, settingsText, signOutText } from '@/i18n/settings';

import { DeleteAccountSheet } from './DeleteAccountSheet';
import { SignOutDialog } from './SignOutDialog';

export function AccountActions() {
  const [openAction, setOpenAction] = useState<'signOut' | 'delete' | null>(null);
  const closeAction = () => setOpenAction(null);

  return (
    <>
      <SectionHeader title={settingsText.account} />
      <ListGroup>
        <ListRow
          icon="log-out"
          title={signOutText.action}
          showChevron={false}
          onPress={() => setOpenAction('signOut')}
        />
        <ListRow
          icon="trash-2"
          iconTone="loss"
          title={deletionText.action}
          titleColor="loss"
          showChevron={false}
          onPress={() => setOpenAction('delete')}
        />
      </ListGroup>
      {openAction === 'signOut' && <SignOutDialog onClose={closeAction} />}
      {openAction === 'delete' && <DeleteAccountSheet onClose={closeAction} />}
    </>
  );
}
