import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { getCurrentTimestamp } from '../../domain/dates';
import {
  BACKUP_REMINDER_DAYS,
  isBackupReminderDue,
} from '../../domain/preferences/backupReminder';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

export function BackupReminder(): ReactElement | null {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const isDue = useAppSelector(state =>
    isBackupReminderDue(state.preferences, state.session.today),
  );
  if (!isDue) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      title="Time for a backup"
      message={`Your fleet has changed, and no backup has been saved for ${BACKUP_REMINDER_DAYS} days or more.`}
    >
      <Button
        variant="link"
        label="Back up"
        onPress={() => navigation.navigate('Settings')}
      />
      <Button
        variant="link"
        label="Dismiss"
        onPress={() =>
          dispatch(
            preferencesChanged({
              backupReminderDismissedAt: getCurrentTimestamp(),
            }),
          )
        }
      />
    </Notice>
  );
}
