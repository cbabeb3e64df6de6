import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { Chip, ChipGroup } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { formatCount } from '../../domain/formatting';
import type { SheetController } from '../../hooks/useSheet';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectVisibleDrones } from '../../store/selectors/fleetSelectors';
import { filtersCleared } from '../../store/slices/preferencesSlice';
import { useFilterOptions, type FilterOption } from './useFilterOptions';

function FilterChips({
  label,
  options,
}: {
  label: string;
  options: FilterOption<string>[];
}): ReactElement {
  return (
    <ChipGroup label={label}>
      {options.map(option => (
        <Chip key={option.value} role="checkbox" {...option} />
      ))}
    </ChipGroup>
  );
}

function ShowMatchesButton({ onPress }: { onPress(): void }): ReactElement {
  const matchCount = useAppSelector(state => selectVisibleDrones(state).length);
  return (
    <Button
      label={`Show ${formatCount(matchCount, 'drone')}`}
      onPress={onPress}
    />
  );
}

export function FilterSheet({
  controller,
}: {
  controller: SheetController;
}): ReactElement {
  const dispatch = useAppDispatch();
  const { statusOptions, classOptions } = useFilterOptions();
  return (
    <Sheet
      controller={controller}
      title="Filter"
      accessory={
        <Button
          variant="link"
          label="Clear filters"
          onPress={() => dispatch(filtersCleared())}
        />
      }
      footer={<ShowMatchesButton onPress={controller.close} />}
    >
      <FilterChips label="Status" options={statusOptions} />
      <FilterChips label="Class" options={classOptions} />
    </Sheet>
  );
}
