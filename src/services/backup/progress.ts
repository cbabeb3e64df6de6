import type { ProgressReporter } from '../../domain/backup/backupFormat';
import type { ProgressListener } from '../../domain/progress';

const TIME_SLICE_MS = 50;
const MIN_FRACTION_STEP = 0.01;

/**
 * Hands the task a reporter that calls onProgress at most once per percent and yields
 * to the event loop once per time slice. onProgress receives 1 only after the task has succeeded.
 */
export async function runWithProgress<Result>(
  onProgress: ProgressListener,
  task: (reportProgress: ProgressReporter) => Promise<Result>,
): Promise<Result> {
  let reportedFraction = 0;
  let sliceStartTime = Date.now();
  const result = await task(async fraction => {
    if (fraction >= reportedFraction + MIN_FRACTION_STEP && fraction < 1) {
      reportedFraction = fraction;
      onProgress(fraction);
    }
    if (Date.now() - sliceStartTime >= TIME_SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStartTime = Date.now();
    }
  });
  onProgress(1);
  return result;
}

/** Maps the progress of one step to its range within the whole task. */
export function scaleProgress(
  reportProgress: ProgressReporter,
  start: number,
  end: number,
): ProgressReporter {
  return fraction => reportProgress(start + (end - start) * fraction);
}
