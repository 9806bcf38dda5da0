import { createStore } from 'zustand/vanilla';

import { SECOND } from '@/constants/time';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export const toastStore = createStore<{ toast: Toast | null }>(() => ({ toast: null }));

let timer: ReturnType<typeof setTimeout> | undefined;

export function showToast(toast: Toast): void {
  clearTimeout(timer);
  toastStore.setState({ toast });
  timer = setTimeout(hideToast, 6 * SECOND);
}

export function hideToast(): void {
  toastStore.setState({ toast: null });
}
