import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { STATUS_APPEARANCES } from '../../components/drone/StatusBadge';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { ListHeader } from '../../components/layout/ListParts';
import { ScreenList } from '../../components/layout/ScreenList';
import { STATUS_LABELS } from '../../domain/drone/labels';
import {
  isStatusHeading,
  type FleetRow,
  type StatusHeading,
} from '../../domain/fleet/fleetRows';
import { formatCount, formatNumber } from '../../domain/formatting';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectFleetRows } from '../../store/selectors/fleetSelectors';
import { filtersCleared } from '../../store/slices/preferencesSlice';
import { SPACING } from '../../theme/theme';
import { BackupReminder } from './BackupReminder';
import { DroneCard, type DroneCardHandlers } from './DroneCard';
import { FleetControls } from './FleetControls';
import { FleetSummary } from './FleetSummary';
import { SearchField } from './SearchField';

function GroupHeading({
  groupStatus,
  droneCount,
}: StatusHeading): ReactElement {
  const { icon, color } = STATUS_APPEARANCES[groupStatus];
  const label = STATUS_LABELS[groupStatus];
  return (
    <View
      accessible
      role="heading"
      aria-label={`${label}, ${formatCount(droneCount, 'drone')}`}
      style={styles.groupHeading}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="button">{label}</AppText>
      <AppText variant="label" color="foregroundMuted">
        {formatNumber(droneCount)}
      </AppText>
    </View>
  );
}

function NoMatches(): ReactElement {
  const dispatch = useAppDispatch();
  return (
    <EmptyState
      icon="magnify"
      title="No drones match"
      message="Try other words, or clear the search and the filters."
    >
      <Button
        variant="outline"
        label="Clear filters"
        onPress={() => dispatch(filtersCleared())}
      />
    </EmptyState>
  );
}

function FleetListHeader(): ReactElement {
  // The matches need the room that the keyboard leaves.
  const isSearching = useAppSelector(state => state.session.searchText !== '');
  return (
    <ListHeader>
      {!isSearching && <FleetSummary />}
      {!isSearching && <BackupReminder />}
      <View style={styles.controls}>
        <SearchField />
        <FleetControls />
      </View>
    </ListHeader>
  );
}

function getRowKey(row: FleetRow): string {
  return isStatusHeading(row)
    ? `heading ${row.groupStatus}`
    : `drone ${row.id}`;
}

function getRowType(row: FleetRow): string {
  return isStatusHeading(row) ? 'heading' : 'drone';
}

export const FleetList = memo(function FleetListView({
  cardHandlers,
}: {
  cardHandlers: DroneCardHandlers;
}): ReactElement {
  const rows = useAppSelector(selectFleetRows);
  const renderRow = useCallback<ListRenderItem<FleetRow>>(
    ({ item }) =>
      isStatusHeading(item) ? (
        <GroupHeading {...item} />
      ) : (
        <DroneCard drone={item} handlers={cardHandlers} />
      ),
    [cardHandlers],
  );
  return (
    <ScreenList
      data={rows}
      renderItem={renderRow}
      keyExtractor={getRowKey}
      getItemType={getRowType}
      ListHeaderComponent={FleetListHeader}
      ListEmptyComponent={NoMatches}
    />
  );
});

const styles = StyleSheet.create({
  controls: { gap: SPACING.small },
  groupHeading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: 4,
    paddingTop: 4,
    paddingBottom: 10,
  },
});
