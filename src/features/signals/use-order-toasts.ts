import { useSocketEvent } from '@/api/socket-events';
import { showToast } from '@/components';

import { describeOrderResult } from './decision-messages';

/** Announces fills and rejections, which can arrive on any screen. */
export function useOrderToasts(): void {
  useSocketEvent('signal:update', (update) => {
    const toast = describeOrderResult(update.symbol, update);
    if (toast) showToast(toast);
  });
}
