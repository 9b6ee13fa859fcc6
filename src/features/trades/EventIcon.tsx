import type { Schemas } from '@/api/types';
import { IconCircle, type IconName } from '@/components';
import type { Tone } from '@/theme';

const APPEARANCE_BY_KIND: Record<Schemas['LogEventKind'], { icon: IconName; tone: Tone }> = {
  proposed: { icon: 'zap', tone: 'neutral' },
  expired: { icon: 'clock', tone: 'neutral' },
  approved: { icon: 'thumbs-up', tone: 'accent' },
  skipped: { icon: 'x', tone: 'neutral' },
  order_submitted: { icon: 'send', tone: 'accent' },
  order_rejected: { icon: 'slash', tone: 'loss' },
  order_canceled: { icon: 'slash', tone: 'neutral' },
  bought: { icon: 'check', tone: 'gain' },
  sold: { icon: 'log-out', tone: 'gain' },
  released: { icon: 'unlock', tone: 'neutral' },
  stop_raised: { icon: 'trending-up', tone: 'accent' },
  stop_restored: { icon: 'shield', tone: 'accent' },
  split_adjusted: { icon: 'divide', tone: 'neutral' },
  protection_alert: { icon: 'alert-triangle', tone: 'warning' },
  disconnected: { icon: 'link-2', tone: 'neutral' },
};

type Props = { event: Schemas['LogEventResponse'] };

export function EventIcon({ event }: Props) {
  const { icon, tone } = APPEARANCE_BY_KIND[event.kind];
  const isLoss = Number(event.realizedPl) < 0;
  return <IconCircle icon={icon} tone={isLoss ? 'loss' : tone} />;
}
