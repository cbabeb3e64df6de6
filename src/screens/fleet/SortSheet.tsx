import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { DividedRows } from '../../components/Card';
import { ChoiceRow } from '../../components/ListRow';
import {
  SegmentedControl,
  type SegmentOption,
} from '../../components/SegmentedControl';
import { Sheet } from '../../components/Sheet';
import {
  SORT_DEFINITIONS,
  SORT_KEYS,
  type SortKey,
} from '../../domain/fleet/sortDrones';
import type { SortDirection } from '../../domain/sortByKey';
import type { SheetController } from '../../hooks/useSheet';
import { useAppDispatch, usePreference } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

const DIRECTION_OPTIONS: SegmentOption<SortDirection>[] = [
  { value: 'asc', label: 'Ascending' },
  { value: 'desc', label: 'Descending' },
];

export function SortSheet({
  controller,
}: {
  controller: SheetController;
}): ReactElement {
  const dispatch = useAppDispatch();
  const sortKey = usePreference('sortKey');
  const sortDir = usePreference('sortDir');

  function chooseKey(key: SortKey): void {
    if (key !== sortKey) {
      dispatch(
        preferencesChanged({
          sortKey: key,
          sortDir: SORT_DEFINITIONS[key].initialDirection,
        }),
      );
    }
  }

  return (
    <Sheet
      controller={controller}
      title="Sort by"
      footer={<Button label="Done" onPress={controller.close} />}
    >
      <DividedRows>
        {SORT_KEYS.map(key => (
          <ChoiceRow
            key={key}
            role="radio"
            title={SORT_DEFINITIONS[key].label}
            isChecked={key === sortKey}
            onPress={() => chooseKey(key)}
          />
        ))}
      </DividedRows>
      <SegmentedControl
        label="Direction"
        options={DIRECTION_OPTIONS}
        value={sortDir}
        onChange={direction =>
          dispatch(preferencesChanged({ sortDir: direction }))
        }
      />
    </Sheet>
  );
}
