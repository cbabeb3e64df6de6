import {
  DRONE_CLASSES,
  DRONE_STATUSES,
  type DroneClass,
  type DroneStatus,
} from '../../domain/drone/drone';
import { CLASS_LABELS, STATUS_LABELS } from '../../domain/drone/labels';
import { toggleItem } from '../../domain/toggleItem';
import { useAppDispatch, usePreference } from '../../store/hooks';
import { preferencesChanged } from '../../store/slices/preferencesSlice';

export interface FilterOption<Value> {
  value: Value;
  label: string;
  isSelected: boolean;
  /** Toggles the filter. */
  onPress(): void;
}

interface FilterOptions {
  statusOptions: FilterOption<DroneStatus>[];
  classOptions: FilterOption<DroneClass>[];
}

export function useFilterOptions(): FilterOptions {
  const dispatch = useAppDispatch();
  const statusFilter = usePreference('statusFilter');
  const classFilter = usePreference('classFilter');
  return {
    statusOptions: DRONE_STATUSES.map(value => ({
      value,
      label: STATUS_LABELS[value],
      isSelected: statusFilter.includes(value),
      onPress: () =>
        dispatch(
          preferencesChanged({ statusFilter: toggleItem(statusFilter, value) }),
        ),
    })),
    classOptions: DRONE_CLASSES.map(value => ({
      value,
      label: CLASS_LABELS[value],
      isSelected: classFilter.includes(value),
      onPress: () =>
        dispatch(
          preferencesChanged({ classFilter: toggleItem(classFilter, value) }),
        ),
    })),
  };
}
