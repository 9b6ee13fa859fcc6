import type { ReactNode } from 'react';

import type { IconName } from '@/components';
import { positionsText } from '@/i18n/positions';
import { formatMoney } from '@/lib/format-number';
import { formatRecentTime, formatUpcomingTime } from '@/lib/format-time';
import type { PositionDetail } from '@/query/positions';
import type { Tone } from '@/theme';

export type ProtectionStatus = {
  icon: IconName;
  iconTone: Tone;
  title: string;
  subtitle: ReactNode;
};

const { protection: text } = positionsText;

export const UNMONITORED_STATUS: ProtectionStatus = {
  icon: 'link-2',
  iconTone: 'warning',
  title: text.unmonitored,
  subtitle: text.unmonitoredDetail,
};

/** Returns the state that the user must see first, or null while the stop is simply working. */
export function getProtectionNotice(
  position: PositionDetail,
  now: number,
): ProtectionStatus | null {
  const { protection, alert, closeRequestedAt, market } = position;
  if (protection === 'unmonitored') return UNMONITORED_STATUS;
  if (alert)
    return {
      icon: 'alert-triangle',
      iconTone: 'loss',
      title: alert.title,
      subtitle: alert.message,
    };
  if (protection === 'unprotected')
    return {
      icon: 'shield-off',
      iconTone: 'loss',
      title: text.unprotected,
      subtitle: text.unprotectedDetail,
    };
  if (closeRequestedAt && !market.isOpen) {
    return {
      icon: 'moon',
      iconTone: 'accent',
      title: text.queued,
      subtitle: text.queuedDetail(formatUpcomingTime(market.nextOpenAt, now)),
    };
  }
  if (closeRequestedAt || protection === 'closing')
    return {
      icon: 'log-out',
      iconTone: 'accent',
      title: text.closing,
      subtitle: text.closingDetail,
    };
  if (protection === 'pending')
    return { icon: 'clock', iconTone: 'accent', title: text.pending, subtitle: text.pendingDetail };
  return null;
}

export function describeWorkingStop(position: PositionDetail, now: number): string {
  const { stopPrice, targetStopPrice, previousStopPrice, stopRaisedAt } = position;
  if (targetStopPrice) return text.raising(formatMoney(targetStopPrice));
  if (previousStopPrice && stopRaisedAt)
    return text.raised(formatMoney(previousStopPrice), formatRecentTime(stopRaisedAt, now));
  return text.workingDetail(formatMoney(stopPrice));
}
