import type { Drone } from '../../domain/drone/drone';
import type { ReportOptions } from '../../domain/report/reportOptions';
import type { AppThunk } from '../store';

/** Resolves to the PDF's path. */
export function buildReport(
  drones: Drone[],
  options: ReportOptions,
  onProgress: (fraction: number) => void,
): AppThunk<Promise<string>> {
  return (_, __, { report }) => report.buildReport(drones, options, onProgress);
}
