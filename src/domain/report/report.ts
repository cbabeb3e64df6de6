import type { CalendarDate } from '../dates';
import type { Drone } from '../drone/drone';
import type { LogEntry } from '../logbook/logEntry';
import type { LogSummary } from '../logbook/logSummary';
import type { ReportOptions } from './reportOptions';

/** Two JPEG copies of a drone's photo, in base64. */
export interface ReportPhoto {
  sheetImage: string;
  thumbnail: string;
}

export interface ReportLogbook {
  summary: LogSummary;
  /** Newest first. */
  entries: LogEntry[];
  /** Whether the drone has older entries than those in entries. */
  isTruncated: boolean;
}

export interface BuildSheet {
  drone: Drone;
  /** null draws the airframe of the drone's class. */
  photo: ReportPhoto | null;
  /** null omits the Logbook section. */
  logbook: ReportLogbook | null;
}

/** The input of the report's HTML. */
export interface Report {
  sheets: BuildSheet[];
  options: ReportOptions;
  date: CalendarDate;
}
