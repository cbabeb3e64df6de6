import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Tag } from '../../components/Badge';
import { RowGroup, SectionTitle } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListCard, ListHeader } from '../../components/layout/ListParts';
import { Screen, ScreenHeader } from '../../components/layout/Screen';
import { ScreenList } from '../../components/layout/ScreenList';
import { InfoRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QueryFallback } from '../../components/QueryFallback';
import { SummaryCard } from '../../components/SummaryCard';
import { ValueChange } from '../../components/ValueChange';
import type { CliChange } from '../../domain/cli/compareCliTexts';
import { formatCount } from '../../domain/formatting';
import type { SnapshotSummary } from '../../domain/snapshot/snapshot';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import {
  compareSnapshots,
  type SnapshotComparison,
} from '../../store/thunks/snapshotThunks';
import { SPACING } from '../../theme/theme';
import { useSnapshotDetail } from './useSnapshotDetail';

/** A string is a section's title. */
type ComparisonRow = string | CliChange;

function ComparedSnapshot({
  side,
  snapshot,
}: {
  side: string;
  snapshot: SnapshotSummary;
}): ReactElement {
  return (
    <InfoRow
      title={snapshot.label}
      detail={useSnapshotDetail(snapshot)}
      trailing={<Tag label={side} />}
    />
  );
}

function ComparisonHeader({
  before,
  after,
  sections,
  notices,
}: SnapshotComparison): ReactElement {
  const changeCount = sections
    .flatMap(section => section.changes)
    .filter(change => !change.isUnknown).length;
  return (
    <ListHeader>
      <SummaryCard title={formatCount(changeCount, 'change')} />
      <RowGroup>
        <ComparedSnapshot side="From" snapshot={before} />
        <ComparedSnapshot side="To" snapshot={after} />
      </RowGroup>
      {notices.map(notice => (
        <Notice key={notice} message={notice} />
      ))}
    </ListHeader>
  );
}

function renderRow({ item }: { item: ComparisonRow }): ReactElement {
  if (typeof item === 'string') {
    return (
      <View style={styles.title}>
        <SectionTitle title={item} />
      </View>
    );
  }
  return (
    <ListCard>
      <View
        accessible
        role="group"
        aria-label={`${item.name}: from ${item.before} to ${item.after}`}
        style={styles.change}
      >
        <AppText variant="code">{item.name}</AppText>
        <ValueChange before={item.before} after={item.after} />
      </View>
    </ListCard>
  );
}

export function CompareSnapshotsScreen({
  route,
}: ScreenProps<'CompareSnapshots'>): ReactElement {
  const { snapshotIds } = route.params;
  const query = useQuery(
    'snapshots',
    useMemo(() => compareSnapshots(snapshotIds), [snapshotIds]),
  );
  const comparison = query.data;
  const rows = comparison?.sections.flatMap(
    ({ title, changes }): ComparisonRow[] => [title, ...changes],
  );
  return (
    <Screen header={<ScreenHeader title="Compare snapshots" />}>
      <ScreenList
        data={rows}
        renderItem={renderRow}
        getItemType={row => typeof row}
        ListHeaderComponent={comparison && <ComparisonHeader {...comparison} />}
        ListEmptyComponent={
          comparison ? (
            <EmptyState
              icon="equal"
              title="No differences"
              message="Every setting that both texts show is the same."
            />
          ) : (
            <QueryFallback query={query} />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { paddingBottom: SPACING.small },
  change: { gap: 2, paddingVertical: SPACING.small },
});
