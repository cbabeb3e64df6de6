import { isBackupReminderDue } from './backupReminder';
import { DEFAULT_PREFERENCES } from './preferences';

const TODAY = '2026-07-31';

function getTimestampBefore(dayCount: number | null): string | null {
  return dayCount === null
    ? null
    : new Date(2026, 6, 31 - dayCount, 12).toISOString();
}

// Each number counts the days before today.
test.each`
  change  | backup  | dismissal | isDue
  ${null} | ${null} | ${null}   | ${false}
  ${null} | ${400}  | ${null}   | ${false}
  ${29}   | ${null} | ${null}   | ${false}
  ${30}   | ${null} | ${null}   | ${true}
  ${1}    | ${29}   | ${null}   | ${false}
  ${1}    | ${30}   | ${null}   | ${true}
  ${90}   | ${null} | ${29}     | ${false}
  ${90}   | ${null} | ${30}     | ${true}
`(
  'change $change, backup $backup, dismissal $dismissal: due is $isDue',
  ({ change, backup, dismissal, isDue }) => {
    const preferences = {
      ...DEFAULT_PREFERENCES,
      firstUnsavedChangeAt: getTimestampBefore(change),
      lastBackupAt: getTimestampBefore(backup),
      backupReminderDismissedAt: getTimestampBefore(dismissal),
    };

    expect(isBackupReminderDue(preferences, TODAY)).toBe(isDue);
  },
);
