import { commonText } from '@/i18n/common';
import { formatRecentTime } from '@/lib/format-time';
import { useConnectivity } from '@/query/use-connectivity';
import { getServerTime } from '@/stores/server-clock-store';

import { Banner } from './Banner';

type Props = {
  /** The `dataUpdatedAt` of the query that the screen shows. */
  dataUpdatedAt?: number;
};

/** Renders nothing while the phone, the server and the brokerage are all reachable. */
export function OfflineBanner({ dataUpdatedAt }: Props) {
  const { isOffline, unreachable, updatedAt } = useConnectivity(dataUpdatedAt);
  if (!isOffline) return null;

  const details = [];
  if (unreachable === 'brokerage') details.push(commonText.brokerageUnreachable);
  if (updatedAt !== null)
    details.push(commonText.lastUpdated(formatRecentTime(updatedAt, getServerTime())));
  const message = details.length > 0 ? details.join(' · ') : undefined;

  return (
    <Banner icon="wifi-off" title={commonText.offline} message={message} testID="offline-banner" />
  );
}
