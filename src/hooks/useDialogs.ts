import { useMemo } from 'react';
import { describeError } from '../domain/errors';
import { usePlatform } from './usePlatform';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
}

interface AppDialogs {
  confirmAction(confirmation: Confirmation): Promise<boolean>;
  /** Marks the action as destructive, and gives haptic feedback once it is confirmed. */
  confirmDestructiveAction(confirmation: Confirmation): Promise<boolean>;
  confirmDeletion(title: string, message?: string): Promise<boolean>;
  showMessage(title: string, message: string): Promise<void>;
  showError(error: unknown, failureTitle: string): Promise<void>;
}

export function useDialogs(): AppDialogs {
  const { dialogs, haptics } = usePlatform();
  return useMemo(() => {
    async function confirm(
      confirmation: Confirmation,
      isDestructive: boolean,
    ): Promise<boolean> {
      const {
        title,
        message,
        confirmLabel,
        cancelLabel = 'Cancel',
      } = confirmation;
      const actions = [{ label: confirmLabel, value: true, isDestructive }];
      const isConfirmed =
        (await dialogs.showDialog({ title, message, actions, cancelLabel })) ===
        true;
      if (isConfirmed && isDestructive) {
        haptics.triggerEffect('warning');
      }
      return isConfirmed;
    }

    async function showMessage(title: string, message: string): Promise<void> {
      await dialogs.showDialog({
        title,
        message,
        actions: [],
        cancelLabel: 'OK',
      });
    }

    return {
      confirmAction: confirmation => confirm(confirmation, false),
      confirmDestructiveAction: confirmation => confirm(confirmation, true),
      confirmDeletion: (title, message = 'This cannot be undone.') =>
        confirm({ title, message, confirmLabel: 'Delete' }, true),
      showMessage,
      showError(error, failureTitle) {
        const { title, detail } = describeError(error, failureTitle);
        return showMessage(title, detail);
      },
    };
  }, [dialogs, haptics]);
}
