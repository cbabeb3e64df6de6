import { DRONE_RANGES, MAX_NAME_LENGTH, type Power } from '../drone/drone';
import { formatOptionalQuantity } from '../drone/fieldRows';
import { appendSuffix, joinParts } from '../formatting';

const PACK_NUMBER_PATTERN = /\s*#(\d{1,4})$/;

/** Such as "6S · 1,300 mAh · LiPo · XT60", for a pack or for a drone's power section. */
export function formatPackSpecification(
  pack: Omit<Power, 'packCount'>,
): string {
  return joinParts([
    formatOptionalQuantity(pack.cells, DRONE_RANGES.cells),
    formatOptionalQuantity(pack.capacityMah, DRONE_RANGES.capacityMah),
    pack.chemistry,
    pack.connector !== 'other' && pack.connector,
  ]);
}

/** Removes a trailing "#3". A bare number stays, since it may be a capacity or a model. */
export function removePackNumber(label: string): string {
  return label.replace(PACK_NUMBER_PATTERN, '') || label;
}

/**
 * Returns count labels such as "CNHL #1", skipping the numbers in use.
 * A single pack keeps its label unless that is taken. A label that ends in a
 * number, such as "CNHL #7", starts the series at that number.
 */
export function createPackLabels(
  label: string,
  count: number,
  existingLabels: string[],
): string[] {
  const baseLabel = label.replace(PACK_NUMBER_PATTERN, '');
  const takenLabels = new Set(existingLabels);
  const isSeriesStarted = existingLabels.some(
    other => removePackNumber(other) === label,
  );
  if (count === 1 && !takenLabels.has(label) && !isSeriesStarted) {
    return [label];
  }
  const labels: string[] = [];
  // An unnumbered pack counts as the first of its series.
  const firstFreeNumber = takenLabels.has(baseLabel) ? 2 : 1;
  const typedNumber = PACK_NUMBER_PATTERN.exec(label)?.[1];
  for (
    let packNumber = Number(typedNumber ?? firstFreeNumber);
    labels.length < count;
    packNumber += 1
  ) {
    const numberedLabel = appendSuffix(
      baseLabel,
      ` #${packNumber}`,
      MAX_NAME_LENGTH,
    ).trimStart();
    if (!takenLabels.has(numberedLabel)) {
      labels.push(numberedLabel);
    }
  }
  return labels;
}
