import { getToday, type CalendarDate } from '../../domain/dates';
import type { Drone } from '../../domain/drone/drone';
import { UserFacingError } from '../../domain/errors';
import { formatCount } from '../../domain/formatting';
import { getPaper } from '../../domain/report/paper';
import type { BuildSheet, ReportLogbook } from '../../domain/report/report';
import { buildReportHtml } from '../../domain/report/reportHtml';
import {
  calculateEntryLimit,
  calculatePhotoLimits,
  MAX_REPORT_DRONE_COUNT,
} from '../../domain/report/reportLimits';
import type { ReportOptions } from '../../domain/report/reportOptions';
import type { ProgressListener } from '../../domain/progress';
import type { Platform, SqlConnection } from '../../platform/types';
import { selectTimelinePage } from '../database/repositories/logEntries';
import { selectLogSummary } from '../database/repositories/logSummaries';
import { toSafeFileName } from '../files';
import type { Storage } from '../storage';
import { loadReportPhoto } from './reportPhotos';

/** The progress fraction at which the sheets are loaded and printing starts. */
const PRINT_START_FRACTION = 0.8;

export interface ReportService {
  /**
   * Prints drones in the given order and resolves to the path of a shareable PDF.
   * drones must not be empty. onProgress receives increasing fractions up to 1.
   */
  buildReport(
    drones: Drone[],
    options: ReportOptions,
    onProgress: ProgressListener,
  ): Promise<string>;
}

function assertDroneCount(droneCount: number): void {
  if (droneCount === 0) {
    throw new Error('drones must not be empty');
  }
  if (droneCount > MAX_REPORT_DRONE_COUNT) {
    throw new UserFacingError(
      'This report is too large',
      `A report holds up to ${formatCount(MAX_REPORT_DRONE_COUNT, 'drone')}. Filter your fleet, then report on the current filter.`,
    );
  }
}

function buildFileName(drones: Drone[], date: CalendarDate): string {
  const [onlyDrone] = drones.length === 1 ? drones : [];
  return onlyDrone
    ? `${toSafeFileName(onlyDrone.name)}-build-sheet-${date}.pdf`
    : `Quadbay-fleet-report-${date}.pdf`;
}

async function selectLogbook(
  sql: SqlConnection,
  droneId: string,
  entryLimit: number,
): Promise<ReportLogbook> {
  const entries = await selectTimelinePage(sql, {
    droneId,
    limit: entryLimit + 1,
  });
  return {
    summary: await selectLogSummary(sql, droneId),
    entries: entries.slice(0, entryLimit),
    isTruncated: entries.length > entryLimit,
  };
}

export function createReportService(
  platform: Pick<
    Platform,
    'fileSystem' | 'imageResizer' | 'pdfRenderer' | 'regionCode'
  >,
  { database, photoStore, temporaryStorage }: Storage,
): ReportService {
  /** Loads one drone at a time, so that only one full-size photo is in memory. */
  async function loadSheets(
    drones: Drone[],
    options: ReportOptions,
    onProgress: ProgressListener,
  ): Promise<BuildSheet[]> {
    const photoCount = drones.filter(drone => drone.photoUri !== null).length;
    const photoLimits = calculatePhotoLimits(photoCount);
    const entryLimit = calculateEntryLimit(drones.length);
    const sheets: BuildSheet[] = [];
    for (const drone of drones) {
      const photoPath = drone.photoUri && photoStore.getPath(drone.photoUri);
      const photo = photoPath
        ? await loadReportPhoto(platform, photoPath, photoLimits)
        : null;
      const logbook = options.includesLogbook
        ? await database.read(sql => selectLogbook(sql, drone.id, entryLimit))
        : null;
      sheets.push({ drone, photo, logbook });
      onProgress(sheets.length / drones.length);
    }
    return sheets;
  }

  return {
    async buildReport(drones, options, onProgress) {
      assertDroneCount(drones.length);
      const sheets = await loadSheets(drones, options, fraction =>
        onProgress(fraction * PRINT_START_FRACTION),
      );
      const date = getToday();
      const paper = getPaper(platform.regionCode);
      const directory = await temporaryStorage.createDirectory();
      const path = `${directory}/${buildFileName(drones, date)}`;
      const renderedPath = await platform.pdfRenderer.renderPdf(
        buildReportHtml({ sheets, options, date }, paper),
        paper,
      );
      await platform.fileSystem.moveFile(renderedPath, path);
      onProgress(1);
      return path;
    },
  };
}
