import { create } from 'zustand';

type ToastKind = 'success' | 'error' | 'info';
type Toast = { id: number; message: string; kind: ToastKind };

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 1;

/** Shows `message` in place of the current toast. */
export function pushToast(message: string, kind: ToastKind = 'success'): void {
  useToastStore.setState({ toast: { id: nextToastId++, message, kind } });
}

export function dismissToast(): void {
  useToastStore.setState({ toast: null });
}
