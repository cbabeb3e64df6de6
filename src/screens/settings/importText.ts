import type {
  BackupSummary,
  RecordCounts,
} from '../../domain/backup/backupSummary';
import { formatCount, formatNumber } from '../../domain/formatting';

// The sentences of the import summary.

const MAX_LISTED_ADJUSTMENTS = 200;

function joinWithAnd(phrases: string[]): string {
  return [phrases.slice(0, -1).join(', '), phrases.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

function listCountPhrases(
  counts: [count: number, singular: string, plural?: string][],
): string[] {
  return counts
    .filter(([count]) => count > 0)
    .map(count => formatCount(...count));
}

export function listRecordPhrases(counts: RecordCounts): string[] {
  return listCountPhrases([
    [counts.logEntries, 'logbook entry', 'logbook entries'],
    [counts.snapshots, 'snapshot'],
    [counts.batteryPacks, 'battery pack'],
    [counts.resistanceReadings, 'resistance reading'],
  ]);
}

export function describeMerge(summary: BackupSummary): string {
  const {
    newDroneCount,
    existingDroneCount,
    newerDroneCount,
    newRecordCounts,
  } = summary;
  const additions = [
    ...listCountPhrases([[newDroneCount, 'new drone']]),
    ...listRecordPhrases(newRecordCounts),
  ];
  const sentences = [
    additions.length > 0
      ? `Adds ${joinWithAnd(additions)}.`
      : 'Adds nothing new.',
    existingDroneCount > 0 &&
      `Skips ${formatCount(existingDroneCount, 'drone')} that you already have.`,
    newerDroneCount > 0 &&
      `${formatNumber(newerDroneCount)} of those ${newerDroneCount === 1 ? 'is' : 'are'} newer in this backup.`,
  ];
  return sentences.filter(Boolean).join(' ');
}

export function describeReplacement({
  currentDroneCount,
  currentPackCount,
  droneCount,
}: BackupSummary): string {
  const current = listCountPhrases([
    [currentDroneCount, 'drone'],
    [currentPackCount, 'battery pack'],
  ]);
  if (current.length === 0) {
    return 'There is nothing on this phone to replace.';
  }
  return `Replaces your ${joinWithAnd(current)}, history included, with this backup of ${formatCount(droneCount, 'drone')}. You can undo this in Settings.`;
}

export function describeAdjustments(adjustments: string[]): string {
  const hiddenCount = adjustments.length - MAX_LISTED_ADJUSTMENTS;
  const remainder =
    hiddenCount > 0 ? [`And ${formatNumber(hiddenCount)} more.`] : [];
  return [...adjustments.slice(0, MAX_LISTED_ADJUSTMENTS), ...remainder].join(
    '\n',
  );
}
