import { Banner, ListGroup, ListRow } from '@/components';
import { positionsText } from '@/i18n/positions';
import type { PositionDetail } from '@/query/positions';
import { getServerTime } from '@/stores/server-clock-store';

import { PositionActions } from './PositionActions';
import { PositionChart } from './PositionChart';
import { PositionStats } from './PositionStats';
import { describeWorkingStop, getProtectionNotice } from './protection-status';
import { ProtectiveExitRow } from './ProtectiveExitRow';

type Props = { position: PositionDetail; disabled: boolean };

export function OpenPosition({ position, disabled }: Props) {
  const now = getServerTime();
  const notice = getProtectionNotice(position, now);

  return (
    <>
      {notice && (
        <ListGroup
          tone={notice.iconTone === 'loss' ? 'loss' : undefined}
          testID="protection-notice"
        >
          <ListRow {...notice} />
        </ListGroup>
      )}
      <PositionChart position={position} />
      <PositionStats position={position} />
      {!position.isReadOnly && (
        <ListGroup>
          <ProtectiveExitRow position={position} disabled={disabled} />
          {position.protection === 'protected' && (
            <ListRow
              icon="shield"
              iconTone="gain"
              title={positionsText.protection.working}
              subtitle={describeWorkingStop(position, now)}
            />
          )}
        </ListGroup>
      )}
      {position.stopChangeMessage !== null && <Banner message={position.stopChangeMessage} />}
      <PositionActions position={position} disabled={disabled} />
    </>
  );
}
