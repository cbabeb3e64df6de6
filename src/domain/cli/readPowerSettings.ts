import { getActiveSection, type CliDocument } from './cliDocument';
import { getSetting, parseCliInteger } from './cliSection';

export interface PowerSettings {
  cells: number | null;
  capacityMah: number | null;
  motorKv: number | null;
}

/** Dumps print this default whatever the motors are. */
const DEFAULT_MOTOR_KV = 1960;

/** Reads cells, capacity and KV, each null unless the pilot has set it. */
export function readPowerSettings(document: CliDocument): PowerSettings {
  const { header, global, profiles } = document;
  const battery = getActiveSection(profiles.battery);
  const getValue = (name: string) =>
    getSetting(battery, name) ?? getSetting(global, name);
  // 0 means unset or automatic.
  const readInteger = (name: string) => parseCliInteger(getValue(name)) || null;

  if (header?.firmware === 'INAV') {
    // An omitted unit is mAh only if no truncation can have removed its line.
    const isUnitKnown = global.isComplete && (battery?.isComplete ?? true);
    const unit =
      getValue('battery_capacity_unit') ?? (isUnitKnown ? 'MAH' : null);
    return {
      cells: readInteger('bat_cells'),
      capacityMah:
        unit?.toUpperCase() === 'MAH' ? readInteger('battery_capacity') : null,
      motorKv: null,
    };
  }
  const motorKv = readInteger('motor_kv');
  return {
    cells: readInteger('force_battery_cell_count'),
    capacityMah: readInteger('bat_capacity'),
    motorKv: motorKv === DEFAULT_MOTOR_KV ? null : motorKv,
  };
}
