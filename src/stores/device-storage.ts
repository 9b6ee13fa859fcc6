import { createMMKV } from 'react-native-mmkv';

const mmkv = createMMKV();

/** Synchronous key-value storage, in the shape that zustand and TanStack Query persist to. */
export const deviceStorage = {
  getItem: (key: string): string | null => mmkv.getString(key) ?? null,
  setItem: (key: string, value: string): void => mmkv.set(key, value),
  removeItem: (key: string): void => void mmkv.remove(key),
};
