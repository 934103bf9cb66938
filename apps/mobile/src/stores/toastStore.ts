import { createStore, type StoreApi } from 'zustand/vanilla';

export interface ToastMessage {
  text: string;
  isError?: boolean;
  onUndo?: () => void;
}

export interface ToastState {
  message: ToastMessage | undefined;
  showToast: (message: ToastMessage) => void;
  hideToast: () => void;
}

export const SAVE_FAILED_TOAST = { text: "Couldn't save — try again", isError: true };

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>()((set) => ({
    message: undefined,
    // Copied, so that repeating the same message restarts its timeout.
    showToast: (message) => set({ message: { ...message } }),
    hideToast: () => set({ message: undefined }),
  }));
}
