import { useNavigation } from '@react-navigation/native';

import type { Schemas } from '@/api/types';
import { ListGroup, ListRow, SectionHeader } from '@/components';
import { settingsText } from '@/i18n/settings';

import { PreferenceSwitch } from './PreferenceSwitch';

type Props = { user: Schemas['UserRecord'] };

export function TradingSection({ user }: Props) {
  const navigation = useNavigation();

  return (
    <>
      <SectionHeader title={settingsText.trading} />
      <ListGroup>
        {user.capabilities.trailing ? (
          <PreferenceSwitch
            {...settingsText.protectiveExits}
            icon="trending-up"
            user={user}
            name="defaultProtectiveExits"
          />
        ) : (
          <ListRow
            icon="lock"
            title={settingsText.protectiveExits.title}
            subtitle={settingsText.protectiveExitsLocked}
            onPress={() => navigation.navigate('Plans')}
          />
        )}
        <ListRow
          {...settingsText.limits}
          icon="sliders"
          onPress={() => navigation.navigate('Limits')}
        />
        <ListRow
          {...settingsText.trackRecord}
          icon="bar-chart-2"
          onPress={() => navigation.navigate('TrackRecord')}
        />
      </ListGroup>
    </>
  );
}
