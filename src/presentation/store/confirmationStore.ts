import { create } from 'zustand';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

interface ConfirmationState {
  pending: (Confirmation & { resolve(isConfirmed: boolean): void }) | null;
}

export const useConfirmationStore = create<ConfirmationState>(() => ({
  pending: null,
}));

export function resolveConfirmation(isConfirmed: boolean): void {
  useConfirmationStore.getState().pending?.resolve(isConfirmed);
  useConfirmationStore.setState({ pending: null });
}

/** Asks the artist in a dialog, and resolves with the answer. An open sheet would cover it. */
export function requestConfirmation(
  confirmation: Confirmation,
): Promise<boolean> {
  resolveConfirmation(false);
  return new Promise(resolve =>
    useConfirmationStore.setState({ pending: { ...confirmation, resolve } }),
  );
}
