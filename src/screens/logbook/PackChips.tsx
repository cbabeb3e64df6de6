import { useState, type ReactElement } from 'react';
import { Chip, ChipGroup } from '../../components/Chip';
import { doesPackFit } from '../../domain/battery/packFit';
import { CHARGE_STATE_LABELS } from '../../domain/battery/chargeState';
import { toggleItem } from '../../domain/toggleItem';
import { useAppSelector } from '../../store/hooks';
import {
  selectDrone,
  selectPacks,
} from '../../store/selectors/recordSelectors';
import { CHARGE_STATE_APPEARANCES } from '../batteries/chargeStateAppearances';

interface PackChipsProps {
  droneId: string;
  packIds: string[];
  onChange(packIds: string[]): void;
}

/** Chooses the packs of a flight. Those that do not fit the drone are one more tap away. */
export function PackChips({
  droneId,
  packIds,
  onChange,
}: PackChipsProps): ReactElement | null {
  const power = useAppSelector(state => selectDrone(state, droneId)?.power);
  const packs = useAppSelector(selectPacks).filter(
    pack => !pack.isRetired || packIds.includes(pack.id),
  );
  const [showsAllPacks, setShowsAllPacks] = useState(false);
  const visiblePacks = packs.filter(
    pack =>
      showsAllPacks ||
      packIds.includes(pack.id) ||
      (power && doesPackFit(pack, power)),
  );
  const unchosenChargedIds = visiblePacks
    .filter(
      pack => pack.chargeState === 'charged' && !packIds.includes(pack.id),
    )
    .map(pack => pack.id);
  if (packs.length === 0) {
    return null;
  }
  return (
    <ChipGroup label="Which packs? (optional)">
      {visiblePacks.map(({ id, label, chargeState }) => (
        <Chip
          key={id}
          role="checkbox"
          label={label}
          accessibilityLabel={`${label}, ${CHARGE_STATE_LABELS[chargeState]}`}
          icon={
            packIds.includes(id)
              ? undefined
              : CHARGE_STATE_APPEARANCES[chargeState].icon
          }
          isSelected={packIds.includes(id)}
          onPress={() => onChange(toggleItem(packIds, id))}
        />
      ))}
      {unchosenChargedIds.length > 1 && (
        <Chip
          label="All charged"
          icon="check-all"
          onPress={() => onChange([...packIds, ...unchosenChargedIds])}
        />
      )}
      {visiblePacks.length < packs.length && (
        <Chip
          label="Other packs"
          icon="dots-horizontal"
          onPress={() => setShowsAllPacks(true)}
        />
      )}
    </ChipGroup>
  );
}
