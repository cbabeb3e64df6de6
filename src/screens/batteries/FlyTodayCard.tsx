import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, DividedRows } from '../../components/Card';
import { ValueRow } from '../../components/ValueRows';
import type { PackAllocation } from '../../domain/battery/allocatePacks';
import { formatCount } from '../../domain/formatting';
import { useAppSelector } from '../../store/hooks';
import { selectPackAllocations } from '../../store/selectors/recordSelectors';

/** Keeps the packs below this card within reach. */
const COLLAPSED_ROW_COUNT = 4;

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
  const [isExpanded, setIsExpanded] = useState(false);
  const visible = isExpanded ? flyable : flyable.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Card title="What can I fly today?">
      {flyable.length > 0 && (
        <DividedRows>
          {visible.map(allocation => (
            <ValueRow
              key={allocation.drone.id}
              label={allocation.drone.name}
              value={formatAllocation(allocation)}
            />
          ))}
        </DividedRows>
      )}
      {visible.length < flyable.length && (
        <Button
          variant="link"
          label={`Show all ${flyable.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
      <AppText variant="detail" color="foregroundMuted">
        {describeRemainder(allocations.length, flyable.length)}
      </AppText>
    </Card>
  );
}
