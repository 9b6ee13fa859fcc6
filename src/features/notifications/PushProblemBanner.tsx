import { Banner } from '@/components';
import { notificationsText } from '@/i18n/notifications';
import { useConnectivity } from '@/query/use-connectivity';
import { useServices } from '@/services/services-context';

import { usePushProblem } from './push-status-store';

/** Renders nothing while pushes work, or while the offline banner already explains why not. */
export function PushProblemBanner() {
  const { push } = useServices();
  const { isOffline } = useConnectivity();
  const problem = usePushProblem();
  if (!problem || isOffline) return null;

  const action = { label: notificationsText.turnOn, onPress: () => void push.openSystemSettings() };
  return (
    <Banner
      tone="neutral"
      icon="bell-off"
      title={notificationsText.problemTitles[problem]}
      message={notificationsText.inAppOnly}
      action={problem === 'denied' ? action : undefined}
    />
  );
}
