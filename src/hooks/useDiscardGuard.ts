import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useDialogs } from './useDialogs';

/**
 * Asks before unsaved changes are lost to Cancel, the header button, Android
 * back or the iOS swipe. Returns a function that lifts the guard after a save.
 */
export function useDiscardGuard(
  hasChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const { confirmDestructiveAction } = useDialogs();
  const isLifted = useRef(false);
  const isAsking = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isLifted.current) {
      navigation.dispatch(data.action);
      return;
    }
    if (isAsking.current) {
      return;
    }
    isAsking.current = true;
    const isConfirmed = await confirmDestructiveAction({
      title: 'Discard changes?',
      message: 'What you entered here has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
    });
    isAsking.current = false;
    if (isConfirmed) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLifted.current = true;
  };
}
