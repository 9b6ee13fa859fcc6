import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow } from '@/components';
import { plansText } from '@/i18n/plans';
import { settingsText } from '@/i18n/settings';

import { DisplayNameSheet } from './DisplayNameSheet';

type Props = { user: Schemas['UserRecord'] };

export function ProfileSection({ user }: Props) {
  const navigation = useNavigation();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <>
      <ListGroup>
        <ListRow
          icon="user"
          iconTone="solid"
          title={user.displayName}
          subtitle={settingsText.displayNameHint}
          onPress={() => setIsEditingName(true)}
        />
        {user.emailVerified ? (
          <ListRow icon="mail" title={settingsText.emailVerified} subtitle={user.email} />
        ) : (
          <ListRow
            icon="mail"
            iconTone="warning"
            title={settingsText.verifyEmail}
            subtitle={user.email}
            onPress={() => navigation.navigate('VerifyEmail')}
          />
        )}
        <ListRow
          icon="star"
          title={settingsText.plan}
          value={plansText.planNames[user.plan]}
          onPress={() => navigation.navigate('Plans')}
        />
      </ListGroup>
      {isEditingName && (
        <DisplayNameSheet displayName={user.displayName} onClose={() => setIsEditingName(false)} />
      )}
    </>
  );
}
