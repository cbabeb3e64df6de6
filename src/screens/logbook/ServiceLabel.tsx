import type { ReactElement } from 'react';
import { Badge, Tag } from '../../components/Badge';
import type { ServiceStatus } from '../../domain/logbook/logSummary';

export function ServiceLabel({ isDue, label }: ServiceStatus): ReactElement {
  return isDue ? (
    <Badge label={label} icon="wrench-clock" color="warning" />
  ) : (
    <Tag label={label} />
  );
}
