import type { Position } from '@/query/positions';
import { useLivePrice } from '@/stores/price-store';

/** For display between server responses. No order depends on it. */
export function computeUnrealizedPl({ qty, avgEntry }: Position, price: string): number {
  const amount = (Number(price) - Number(avgEntry)) * qty;
  // Rounded to cents so that the rows add up to the total.
  return Math.round(amount * 100) / 100;
}

export function useLastPrice({ symbol, lastPrice }: Position): string {
  return useLivePrice(symbol) ?? lastPrice;
}
