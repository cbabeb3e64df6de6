import { useState } from 'react';
import { describeError, type ErrorDescription } from '../domain/errors';
import type { ProgressListener } from '../domain/progress';
import { useAction } from './useAction';

interface ProgressTask<Arguments extends unknown[]> {
  run(...args: Arguments): Promise<void>;
  /** From 0 to 1 while the task runs, otherwise null. */
  progress: number | null;
  /** The failure of the latest run, for the screen to show. */
  error: ErrorDescription | null;
}

/** Runs long work with a progress figure. */
export function useProgressTask<Arguments extends unknown[]>(
  failureTitle: string,
  task: (onProgress: ProgressListener, ...args: Arguments) => Promise<void>,
): ProgressTask<Arguments> {
  const [fraction, setFraction] = useState(0);
  const [error, setError] = useState<ErrorDescription | null>(null);
  const { run, isRunning } = useAction(
    failureTitle,
    async (...args: Arguments) => {
      setFraction(0);
      setError(null);
      await task(setFraction, ...args).catch(cause =>
        setError(describeError(cause, failureTitle)),
      );
    },
  );
  return { run, progress: isRunning ? fraction : null, error };
}
