import type { IconName } from '../../components/Icon';
import type { ChargeState } from '../../domain/battery/batteryPack';
import type { ColorName } from '../../theme/theme';

export const CHARGE_STATE_APPEARANCES: Record<
  ChargeState,
  { icon: IconName; color: ColorName }
> = {
  charged: { icon: 'battery', color: 'success' },
  used: { icon: 'battery-10', color: 'warning' },
  storage: { icon: 'battery-50', color: 'foregroundMuted' },
};
