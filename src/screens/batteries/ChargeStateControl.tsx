import type { ReactElement } from 'react';
import { Badge } from '../../components/Badge';
import { Inline } from '../../components/layout/Stack';
import { SegmentedControl } from '../../components/SegmentedControl';
import {
  CHARGE_STATES,
  type BatteryPack,
  type ChargeState,
} from '../../domain/battery/batteryPack';
import {
  CHARGE_STATE_LABELS,
  getStorageWarning,
} from '../../domain/battery/chargeState';
import { useAction } from '../../hooks/useAction';
import { useAppDispatch, useToday } from '../../store/hooks';
import { setChargeState } from '../../store/thunks/batteryThunks';
import { CHARGE_STATE_APPEARANCES } from './chargeStateAppearances';

export function StorageWarning({
  pack,
}: {
  pack: BatteryPack;
}): ReactElement | null {
  // Subscribing to the date renders the warning again when the app returns on a later day.
  useToday();
  const warning = getStorageWarning(pack, Date.now());
  return warning === null ? null : (
    <Inline>
      <Badge label={warning} icon="alert-outline" color="danger" />
    </Inline>
  );
}

/** Changes a pack's charge state with one tap. */
export function ChargeStateControl({
  pack,
}: {
  pack: BatteryPack;
}): ReactElement {
  const dispatch = useAppDispatch();
  const change = useAction('Could not change this pack', (state: ChargeState) =>
    dispatch(setChargeState([pack], state)),
  );
  const options = CHARGE_STATES.map(value => ({
    value,
    label: CHARGE_STATE_LABELS[value],
    accessibilityLabel: `${pack.label} ${CHARGE_STATE_LABELS[value]}`,
    color: CHARGE_STATE_APPEARANCES[value].color,
  }));
  return (
    <SegmentedControl
      label={`Charge state of ${pack.label}`}
      options={options}
      value={pack.chargeState}
      onChange={change.run}
    />
  );
}
