import type { RateValue } from '../rates/rates';
import { AXIS_LABELS } from '../rates/rateTypes';
import { AXIS_SETTING_NAMES } from './rateDialects';

/** Names a value for the pilot, as in "Roll max rate". */
export function formatRateValueName({ path, column }: RateValue): string {
  if (path[0] === 'throttleExpo') {
    return column.label;
  }
  const label = column.label.replace(/^[A-Z](?=[a-z])/, letter =>
    letter.toLowerCase(),
  );
  return `${AXIS_LABELS[path[0]]} ${label}`;
}

/** Names a value for the firmware, as in "roll_srate". */
export function getRateSettingName({ path }: RateValue): string {
  return path[0] === 'throttleExpo'
    ? 'thr_expo'
    : AXIS_SETTING_NAMES[path[0]][path[1]];
}
