import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, DividedRows } from '../../components/Card';
import { ValueRow } from '../../components/ValueRows';
import type { PackAllocation } from '../../domain/battery/allocatePacks';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectPackAllocations } from '../../store/selectors/recordSelectors';

function formatAllocation({ drone, packCount }: PackAllocation): string {
  const preferredCount = drone.power.packCount ?? 0;
  return packCount < preferredCount
    ? `${packCount} of ${formatCount(preferredCount, 'pack')}`
    : formatCount(packCount, 'pack');
}

function describeRemainder(readyCount: number, flyableCount: number): string {
  if (readyCount === 0) {
    return 'No drone is marked Ready.';
  }
  if (flyableCount === 0) {
    return 'No charged pack fits a Ready drone.';
  }
  const remainingCount = readyCount - flyableCount;
  const remainder =
    remainingCount > 0
      ? ` No charged pack is left for ${formatCount(remainingCount, 'other Ready drone')}.`
      : '';
  return `A pack that fits several drones is counted for one of them.${remainder}`;
}

export function FlyTodayCard(): ReactElement {
  const allocations = useAppSelector(selectPackAllocations);
  const flyable = allocations.filter(({ packCount }) => packCount > 0);
  return (
    <Card title="What can I fly today?">
      {flyable.length > 0 && (
        <DividedRows>
          {flyable.map(allocation => (
            <ValueRow
              key={allocation.drone.id}
              label={allocation.drone.name}
              value={formatAllocation(allocation)}
            />
          ))}
        </DividedRows>
      )}
      <AppText variant="detail" color="foregroundMuted">
        {describeRemainder(allocations.length, flyable.length)}
      </AppText>
    </Card>
  );
}
