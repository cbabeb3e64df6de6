import { countDaysBetween, toCalendarDate, type CalendarDate } from '../dates';
import type { Preferences } from './preferences';

export const BACKUP_REMINDER_DAYS = 30;

/** Whether the fleet has changed and has had no saved backup, and no dismissal, for 30 days. */
export function isBackupReminderDue(
  preferences: Preferences,
  today: CalendarDate,
): boolean {
  const { lastBackupAt, firstUnsavedChangeAt, backupReminderDismissedAt } =
    preferences;
  if (firstUnsavedChangeAt === null) {
    return false;
  }
  return [
    lastBackupAt ?? firstUnsavedChangeAt,
    backupReminderDismissedAt,
  ].every(
    timestamp =>
      timestamp === null ||
      countDaysBetween(toCalendarDate(timestamp), today) >=
        BACKUP_REMINDER_DAYS,
  );
}
