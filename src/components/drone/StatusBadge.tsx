import type { ReactElement } from 'react';
import type { DroneStatus } from '../../domain/drone/drone';
import { STATUS_LABELS } from '../../domain/drone/labels';
import type { ColorName } from '../../theme/theme';
import { Badge } from '../Badge';
import type { IconName } from '../Icon';

export const STATUS_APPEARANCES: Record<
  DroneStatus,
  { icon: IconName; color: ColorName }
> = {
  ready: { icon: 'check-circle', color: 'success' },
  maintenance: { icon: 'wrench', color: 'warning' },
  building: { icon: 'hammer-screwdriver', color: 'info' },
  grounded: { icon: 'alert-octagon', color: 'danger' },
  retired: { icon: 'archive', color: 'foregroundMuted' },
};

export function StatusBadge({
  status,
  hasMenu,
}: {
  status: DroneStatus;
  hasMenu?: boolean;
}): ReactElement {
  return (
    <Badge
      {...STATUS_APPEARANCES[status]}
      label={STATUS_LABELS[status]}
      trailingIcon={hasMenu ? 'chevron-down' : undefined}
    />
  );
}
