import { NavigationContext } from '@react-navigation/native';
import { useContext, useRef, useState } from 'react';
import { useDialogs } from './useDialogs';

export interface Action<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  isRunning: boolean;
}

/**
 * Wraps a task that a press starts. A failure shows a dialog under failureTitle.
 * A double tap runs the task once: calls are ignored while it runs, and after
 * it has navigated away from the screen.
 */
export function useAction<Arguments extends unknown[]>(
  failureTitle: string,
  task: (...args: Arguments) => Promise<unknown>,
): Action<Arguments> {
  const navigation = useContext(NavigationContext);
  const { showError } = useDialogs();
  const [isRunning, setIsRunning] = useState(false);
  // State updates arrive too late for a second tap in the same frame.
  const isLocked = useRef(false);

  async function run(...args: Arguments): Promise<void> {
    if (isLocked.current || navigation?.isFocused() === false) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await task(...args);
    } catch (error) {
      showError(error, failureTitle);
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return { run, isRunning };
}
