import type { Schemas } from '@/api/types';
import { ListGroup, SectionHeader, Text } from '@/components';
import { PushProblemBanner } from '@/features/notifications/PushProblemBanner';
import { settingsText } from '@/i18n/settings';

import { PreferenceSwitch } from './PreferenceSwitch';

type Props = { user: Schemas['UserRecord'] };

export function NotificationsSection({ user }: Props) {
  return (
    <>
      <SectionHeader title={settingsText.notifications} />
      <PushProblemBanner />
      <ListGroup>
        <PreferenceSwitch
          {...settingsText.proposals}
          icon="zap"
          user={user}
          name="notificationsOn"
        />
        <PreferenceSwitch
          {...settingsText.tradeAlerts}
          icon="bell"
          user={user}
          name="tradeAlertsOn"
        />
      </ListGroup>
      <Text variant="label" color="textSecondary">
        {user.emailVerified ? settingsText.alertsMailed : settingsText.alertsNotMailed}
      </Text>
    </>
  );
}
