import { create } from 'zustand';
import { describeError } from '../i18n/errorText';

interface ToastState {
  toast: { message: string; isError: boolean } | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null }));

export function showToast(message: string): void {
  useToastStore.setState({ toast: { message, isError: false } });
}

export function showErrorMessage(message: string): void {
  useToastStore.setState({ toast: { message, isError: true } });
}

export function showError(error: unknown): void {
  showErrorMessage(describeError(error));
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
