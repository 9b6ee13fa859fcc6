import { commonText } from '@/i18n/common';

import { Badge } from './Badge';

export type Mode = keyof typeof commonText.modeBadge;

type Props = { mode: Mode };

export function ModeBadge({ mode }: Props) {
  return <Badge label={commonText.modeBadge[mode]} tone={mode === 'live' ? 'warning' : 'accent'} />;
}
