import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from './device-storage';

export type Appearance = 'system' | 'light' | 'dark';

type PreferencesState = {
  appearance: Appearance;
  hasAcceptedDisclosure: boolean;
  setAppearance: (appearance: Appearance) => void;
  acceptDisclosure: () => void;
};

/** Choices that belong to this installation and outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      hasAcceptedDisclosure: false,
      setAppearance: (appearance) => set({ appearance }),
      acceptDisclosure: () => set({ hasAcceptedDisclosure: true }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => deviceStorage) },
  ),
);
