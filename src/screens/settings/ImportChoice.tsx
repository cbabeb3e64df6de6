import { usePreventRemove } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { BarButton, CancelButton } from '../../components/layout/ActionBar';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { ChoiceRow, type RowContentProps } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { ProgressBar } from '../../components/ProgressBar';
import { SummaryCard } from '../../components/SummaryCard';
import { useShowToast } from '../../components/Toast';
import type { BackupSummary } from '../../domain/backup/backupSummary';
import { formatTimestampDate } from '../../domain/dates';
import { formatCount, joinParts } from '../../domain/formatting';
import { useAction } from '../../hooks/useAction';
import { useDialogs } from '../../hooks/useDialogs';
import { useProgressTask } from '../../hooks/useProgressTask';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import {
  applyBackup,
  type ImportMode,
  type StagedBackup,
} from '../../store/thunks/backupThunks';
import { useTheme } from '../../theme/ThemeContext';
import {
  describeAdjustments,
  describeMerge,
  describeReplacement,
  listRecordPhrases,
} from './importText';

function BackupOverview({ summary }: { summary: BackupSummary }): ReactElement {
  const { exportedAt, schemaVersion, recordCounts } = summary;
  const records = joinParts(listRecordPhrases(recordCounts));
  return (
    <SummaryCard
      overline={joinParts([
        exportedAt && `Exported ${formatTimestampDate(exportedAt)}`,
        `Schema version ${schemaVersion}`,
      ])}
      title={formatCount(summary.droneCount, 'drone')}
      tiles={[
        { label: 'New', count: summary.newDroneCount },
        { label: 'Already here', count: summary.existingDroneCount },
        { label: 'Photos', count: summary.photoCount },
      ]}
    >
      {records !== '' && (
        <AppText variant="detail" color="onSummaryMuted">
          {records}
        </AppText>
      )}
    </SummaryCard>
  );
}

function ModeCard(
  props: RowContentProps & {
    isChecked: boolean;
    disabled: boolean;
    onPress(): void;
  },
): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      style={[
        styles.modeCard,
        props.isChecked && { borderColor: colors.accent },
      ]}
    >
      <ChoiceRow role="radio" {...props} />
    </Card>
  );
}

/** The summary of a valid backup, with the choice between Merge and Replace all. */
export function ImportChoice({
  staged,
  initialMode,
}: {
  staged: StagedBackup;
  initialMode: ImportMode;
}): ReactElement {
  const { summary } = staged;
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const showToast = useShowToast();
  const { confirmDestructiveAction } = useDialogs();
  const [mode, setMode] = useState(initialMode);
  const isFinished = useRef(false);

  const {
    run: runImport,
    progress,
    error,
  } = useProgressTask('Could not import this backup', async onProgress => {
    await dispatch(applyBackup(staged, mode, onProgress));
    isFinished.current = true;
    navigation.popTo('Fleet');
    showToast({
      message:
        mode === 'merge'
          ? 'Backup merged'
          : `Restored ${formatCount(summary.droneCount, 'drone')}`,
    });
  });
  const start = useAction('Could not import this backup', async () => {
    const confirmation = {
      title: 'Replace all?',
      message: describeReplacement(summary),
      confirmLabel: 'Replace all',
    };
    if (mode === 'merge' || (await confirmDestructiveAction(confirmation))) {
      await runImport();
    }
  });
  const isImporting = progress !== null;
  // An edit made while the import runs could be lost, so the screen stays open until it ends.
  usePreventRemove(
    isImporting,
    ({ data }) => isFinished.current && navigation.dispatch(data.action),
  );

  const mergeLabel =
    summary.newDroneCount > 0
      ? `Merge ${formatCount(summary.newDroneCount, 'drone')}`
      : 'Merge';
  return (
    <Screen
      header={<ScreenHeader title="Import backup" />}
      actions={
        isImporting ? (
          <ProgressBar label="Importing" fraction={progress} />
        ) : (
          <>
            <CancelButton />
            <BarButton
              label={mode === 'merge' ? mergeLabel : 'Replace all'}
              onPress={start.run}
            />
          </>
        )
      }
    >
      <ScreenScrollView key={String(error !== null)}>
        {error && (
          <Notice tone="danger" title={error.title} message={error.detail} />
        )}
        <BackupOverview summary={summary} />
        <ModeCard
          title="Merge"
          detail={describeMerge(summary)}
          icon="call-merge"
          isChecked={mode === 'merge'}
          disabled={isImporting}
          onPress={() => setMode('merge')}
        />
        <ModeCard
          title="Replace all"
          detail={describeReplacement(summary)}
          icon="swap-horizontal"
          isChecked={mode === 'replace'}
          disabled={isImporting}
          onPress={() => setMode('replace')}
        />
        {summary.adjustments.length > 0 && (
          <Notice
            tone="warning"
            title={`${formatCount(summary.adjustments.length, 'value')} will be changed`}
            message={describeAdjustments(summary.adjustments)}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  modeCard: { paddingVertical: 4 },
});
