import { create } from 'zustand';

/** The latest quotes from the socket. Empty while the socket is disconnected. */
export const usePriceStore = create<{ prices: Record<string, string> }>()(() => ({ prices: {} }));

/** Re-renders its caller only when this symbol's price changes. */
export function useLivePrice(symbol: string): string | undefined {
  return usePriceStore((state) => state.prices[symbol]);
}
