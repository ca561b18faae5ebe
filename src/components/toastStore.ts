import { create } from 'zustand';

import { playHaptic } from '@/lib/haptics';

export interface Toast {
  message: string;
  tone: 'success' | 'error';
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows a brief message, replacing the current one. */
export function showToast(message: string, tone: Toast['tone'] = 'success'): void {
  playHaptic(tone);
  useToastStore.setState({ toast: { message, tone } });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
