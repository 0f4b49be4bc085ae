import { create } from 'zustand';

export interface Toast {
  text: string;
  action?: { label: string; onPress(): void };
}

export const TOAST_MS = 5000;

export const useToast = create<{ toast?: Toast }>(() => ({}));

export const showToast = (toast: Toast) => useToast.setState({ toast });
