import type { ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { SORT_DEFINITIONS } from '../../domain/fleet/sortDrones';
import { useSheet } from '../../hooks/useSheet';
import { useAppDispatch, usePreference } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';
import { FilterSheet } from './FilterSheet';
import { SortSheet } from './SortSheet';
import { useFilterOptions } from './useFilterOptions';

/** Filter, sort and grouping, followed by a removable chip for each active filter. */
export function FleetControls(): ReactElement {
  const dispatch = useAppDispatch();
  const filterSheet = useSheet();
  const sortSheet = useSheet();
  const sortLabel = SORT_DEFINITIONS[usePreference('sortKey')].label;
  const isAscending = usePreference('sortDir') === 'asc';
  const groupByStatus = usePreference('groupByStatus');
  const { statusOptions, classOptions } = useFilterOptions();
  const activeOptions = [...statusOptions, ...classOptions].filter(
    option => option.isSelected,
  );
  return (
    <ChipGroup>
      <Chip
        label="Filter"
        icon="filter-variant"
        isSelected={activeOptions.length > 0}
        onPress={filterSheet.open}
      />
      <Chip
        label={sortLabel}
        accessibilityLabel={`Sort: ${sortLabel}, ${isAscending ? 'ascending' : 'descending'}`}
        icon={isAscending ? 'arrow-up' : 'arrow-down'}
        onPress={sortSheet.open}
      />
      <Chip
        role="switch"
        label="By status"
        accessibilityLabel="Group by status"
        icon="view-agenda-outline"
        isSelected={groupByStatus}
        onPress={() =>
          dispatch(preferencesChanged({ groupByStatus: !groupByStatus }))
        }
      />
      {activeOptions.map(option => (
        <Chip
          key={option.label}
          {...option}
          icon="close"
          accessibilityLabel={`Remove filter ${option.label}`}
        />
      ))}
      <FilterSheet controller={filterSheet} />
      <SortSheet controller={sortSheet} />
    </ChipGroup>
  );
}
