import { AccessibilityInfo } from 'react-native';
import { create } from 'zustand';

import { playErrorHaptic } from '@/motion';

export type Toast = { message: string; detail?: string; kind?: 'info' | 'success' | 'error' };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in the ToastHost, replacing the current one. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  AccessibilityInfo.announceForAccessibility(`${toast.message} ${toast.detail ?? ''}`);
  if (toast.kind === 'error') playErrorHaptic();
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
