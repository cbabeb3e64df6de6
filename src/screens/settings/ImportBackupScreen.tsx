import { useEffect, useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ProgressBar } from '../../components/ProgressBar';
import { describeError, type ErrorDescription } from '../../domain/errors';
import type { RootStackParams, ScreenProps } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import {
  discardBackup,
  stageBackup,
  type StagedBackup,
} from '../../store/thunks/backupThunks';
import { ImportChoice } from './ImportChoice';
import { usePickBackup } from './usePickBackup';

type Staging =
  | { status: 'reading'; progress: number }
  | { status: 'staged'; staged: StagedBackup }
  | { status: 'refused'; error: ErrorDescription };

/** Reads the file while the screen is open, and discards what it staged on leaving. */
function useStaging({
  path,
  isPickedFile,
}: RootStackParams['ImportBackup']): Staging {
  const dispatch = useAppDispatch();
  const [staging, setStaging] = useState<Staging>({
    status: 'reading',
    progress: 0,
  });
  useEffect(() => {
    const showProgress = (progress: number): void =>
      setStaging({ status: 'reading', progress });
    showProgress(0);
    const result = dispatch(stageBackup(path, isPickedFile, showProgress));
    result.then(
      staged => setStaging({ status: 'staged', staged }),
      error =>
        setStaging({
          status: 'refused',
          error: describeError(error, 'Could not read this backup'),
        }),
    );
    return () => {
      result.then(
        staged => dispatch(discardBackup(staged)),
        () => {},
      );
    };
  }, [dispatch, path, isPickedFile]);
  return staging;
}

export function ImportBackupScreen({
  route,
}: ScreenProps<'ImportBackup'>): ReactElement {
  const staging = useStaging(route.params);
  const pickBackup = usePickBackup();
  if (staging.status === 'staged') {
    // A safety backup is there to undo a replacement.
    return (
      <ImportChoice
        staged={staging.staged}
        initialMode={route.params.isPickedFile ? 'merge' : 'replace'}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title="Import backup" />}>
      <ScreenScrollView>
        {staging.status === 'reading' ? (
          <Card>
            <ProgressBar
              label="Reading the backup"
              fraction={staging.progress}
            />
          </Card>
        ) : (
          <EmptyState
            icon="file-alert-outline"
            title={staging.error.title}
            message={staging.error.detail}
          >
            <Button label="Choose another file" onPress={pickBackup.run} />
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
