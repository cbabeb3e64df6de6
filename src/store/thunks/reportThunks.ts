import type { Drone } from '../../domain/drone/drone';
import type { ReportOptions } from '../../domain/report/reportOptions';
import type { ProgressListener } from '../../domain/progress';
import type { AppThunk } from '../store';

/** Resolves to the PDF's path. */
export function buildReport(
  drones: Drone[],
  options: ReportOptions,
  onProgress: ProgressListener,
): AppThunk<Promise<string>> {
  return (_, __, { report }) => report.buildReport(drones, options, onProgress);
}
