import { create } from 'zustand';

import type { ButtonVariant } from '../components/Button';
import type { IconName } from '../components/Icon';
import type { Tone } from '../theme';

interface DialogOptions<ActionId extends string> {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  actions: { id: ActionId; label: string; variant?: ButtonVariant }[];
  /** Label of the button that closes the dialog without an action. Defaults to "Cancel". */
  dismissLabel?: string;
}

interface OpenDialog extends DialogOptions<string> {
  resolve(actionId: string | null): void;
}

export const useDialogStore = create<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

export function closeDialog(actionId: string | null): void {
  useDialogStore.getState().dialog?.resolve(actionId);
  useDialogStore.setState({ dialog: null });
}

/** Resolves with the chosen action's id, or null when dismissed or replaced by another dialog. */
export function showDialog<ActionId extends string>(
  options: DialogOptions<ActionId>,
): Promise<ActionId | null> {
  closeDialog(null);
  return new Promise((resolve) => {
    useDialogStore.setState({
      dialog: { ...options, resolve: (actionId: ActionId | null) => resolve(actionId) },
    });
  });
}
