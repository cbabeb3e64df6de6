import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card, RowGroup, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { formatTimestampDate } from '../../domain/dates';
import { formatCount } from '../../domain/formatting';
import { useProgressTask } from '../../hooks/useProgressTask';
import {
  useAppDispatch,
  useAppSelector,
  usePreference,
} from '../../store/hooks';
import { selectHasRecords } from '../../store/selectors/recordSelectors';
import {
  exportBackup,
  type ExportDestination,
  type ExportResult,
} from '../../store/thunks/backupThunks';
import { usePickBackup } from './usePickBackup';

/** The iOS share sheet has Save to Files. Android's may offer no way to save. */
const HAS_SAVE_DIALOG = Platform.OS !== 'ios';

function ExportResultNotice({
  droneCount,
  missingPhotoCount,
  isConfirmed,
}: ExportResult): ReactElement {
  const sentences = [
    `It holds ${formatCount(droneCount, 'drone')}.`,
    missingPhotoCount > 0 &&
      `${formatCount(missingPhotoCount, 'photo')} could not be found and ${missingPhotoCount === 1 ? 'was' : 'were'} left out.`,
    !isConfirmed &&
      'Your phone did not confirm that it was saved, so the date of the last backup is unchanged.',
  ];
  return (
    <Notice
      tone={isConfirmed && missingPhotoCount === 0 ? 'success' : 'warning'}
      title={isConfirmed ? 'Backup saved' : 'Backup made'}
      message={sentences.filter(Boolean).join(' ')}
    />
  );
}

export function BackupSection(): ReactElement {
  const dispatch = useAppDispatch();
  const pickBackup = usePickBackup();
  const hasRecords = useAppSelector(selectHasRecords);
  const lastBackupAt = usePreference('lastBackupAt');
  const [result, setResult] = useState<ExportResult | null>(null);
  const {
    run: runExport,
    progress,
    error,
  } = useProgressTask(
    'Could not export the backup',
    async (onProgress, destination: ExportDestination) => {
      setResult(null);
      setResult(await dispatch(exportBackup(destination, onProgress)));
    },
  );
  const isExporting = progress !== null;
  const exportDetail = lastBackupAt
    ? `Last saved ${formatTimestampDate(lastBackupAt)}`
    : 'No backup saved yet';
  return (
    <Section title="Backup">
      <RowGroup>
        <ListRow
          title="Export backup"
          detail={hasRecords ? exportDetail : 'Nothing to back up yet'}
          icon="export-variant"
          disabled={!hasRecords || isExporting}
          onPress={() => runExport('shareSheet')}
        />
        {HAS_SAVE_DIALOG && (
          <ListRow
            title="Save backup to…"
            detail="A folder on this phone or a drive"
            icon="content-save-outline"
            disabled={!hasRecords || isExporting}
            onPress={() => runExport('saveDialog')}
          />
        )}
        <ListRow
          title="Import backup"
          detail="Merge it, or replace everything"
          icon="tray-arrow-down"
          disabled={isExporting}
          onPress={pickBackup.run}
        />
      </RowGroup>
      {isExporting && (
        <Card>
          <ProgressBar label="Writing the backup" fraction={progress} />
        </Card>
      )}
      {error && (
        <Notice tone="danger" title={error.title} message={error.detail} />
      )}
      {result && <ExportResultNotice {...result} />}
      <AppText variant="detail" color="foregroundMuted">
        A backup is one file with your drones, photos, logbook and packs. It
        holds CLI snapshots whole, binding secrets and locations included, so
        keep it private.
      </AppText>
    </Section>
  );
}
