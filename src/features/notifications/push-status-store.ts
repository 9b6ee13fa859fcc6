import { create } from 'zustand';

export type PushProblem = 'denied' | 'unavailable';

/** problem is why this phone receives no pushes, or null when none is known. */
export const usePushStatusStore = create<{ problem: PushProblem | null }>()(() => ({
  problem: null,
}));

export function usePushProblem(): PushProblem | null {
  return usePushStatusStore((state) => state.problem);
}
