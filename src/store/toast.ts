import { create } from 'zustand';

export const TOAST_DURATION_MS = 4000;

interface Toast {
  id: number;
  message: string;
  onUndo?(): void;
}

export const useToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

let nextToastId = 0;

export function showToast(message: string, { onUndo }: { onUndo?(): void } = {}): void {
  useToast.setState({ toast: { id: nextToastId++, message, onUndo } });
}

export function hideToast(): void {
  useToast.setState({ toast: null });
}
