import { useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

/** closing: the panel slides out. hidden: the system removes the modal. */
type SheetPhase = 'closed' | 'open' | 'closing' | 'hidden';

export interface SheetController {
  phase: SheetPhase;
  open(): void;
  /**
   * onClosed runs once the modal is gone, because iOS cannot present anything
   * while a modal is closing. Calls during the closing are ignored.
   */
  close(onClosed?: () => void): void;
  /** Called by Sheet as the closing proceeds. */
  hide(): void;
  finishClosing(): void;
}

export function useSheet(): SheetController {
  const [phase, setPhase] = useState<SheetPhase>('closed');
  const closeRequest = useRef<{ onClosed?: () => void } | null>(null);

  const open = useCallback(() => {
    Keyboard.dismiss();
    setPhase(current => (current === 'closed' ? 'open' : current));
  }, []);

  const close = useCallback((onClosed?: () => void) => {
    closeRequest.current ??= { onClosed };
    setPhase(current => (current === 'open' ? 'closing' : current));
  }, []);

  const hide = useCallback(
    () => setPhase(current => (current === 'closing' ? 'hidden' : current)),
    [],
  );

  const finishClosing = useCallback(() => {
    const onClosed = closeRequest.current?.onClosed;
    closeRequest.current = null;
    setPhase('closed');
    onClosed?.();
  }, []);

  return { phase, open, close, hide, finishClosing };
}
