import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { StoryStyle } from '@/theme/reward-tokens';

import { deviceStorage } from './device-storage';

type Appearance = 'system' | 'light' | 'dark';

type PreferencesState = {
  appearance: Appearance;
  hasAcceptedDisclosure: boolean;
  storyStyle: StoryStyle | null;
  setAppearance: (appearance: Appearance) => void;
  acceptDisclosure: () => void;
  setStoryStyle: (storyStyle: StoryStyle) => void;
};

/** Choices that belong to this installation and outlive a sign-out. */
export const usePreferencesStore = create<PreferencesState>()(
  persist(
    (set) => ({
      appearance: 'system',
      hasAcceptedDisclosure: false,
      storyStyle: null,
      setAppearance: (appearance) => set({ appearance }),
      acceptDisclosure: () => set({ hasAcceptedDisclosure: true }),
      setStoryStyle: (storyStyle) => set({ storyStyle }),
    }),
    { name: 'preferences', storage: createJSONStorage(() => deviceStorage) },
  ),
);
