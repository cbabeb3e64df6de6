import { formatCount } from '../formatting';
import { isSecret } from './redactCliText';

export interface CliChange {
  name: string;
  before: string;
  after: string;
  /** Marks the row that counts settings which one text does not cover. */
  isUnknown?: true;
}

/** One side of a comparison. */
export interface ValueSet {
  values: Map<string, string>;
  /** What it means that a name is missing from values. */
  omission: 'default' | 'absent' | 'unknown';
  /** Whether values also holds those that equal their default. */
  isDump: boolean;
  knownDefaults: Map<string, string>;
}

const OMISSION_LABELS: Record<ValueSet['omission'], string> = {
  default: 'default',
  absent: 'not listed',
  unknown: 'not in this text',
};

function formatValue(name: string, side: ValueSet): string {
  const value = side.values.get(name);
  if (value === undefined) {
    return OMISSION_LABELS[side.omission];
  }
  return isSecret(name) ? 'hidden' : value || 'empty';
}

/** Whether a value that only the listing side holds is known to be a change. */
function isChangeFromOmitted(
  name: string,
  listing: ValueSet,
  omitting: ValueSet,
): boolean {
  if (omitting.omission === 'unknown') {
    return false;
  }
  if (omitting.omission === 'absent') {
    // Builds differ in how many unassigned pins and DMA channels they list.
    return listing.values.get(name) !== 'NONE';
  }
  if (!listing.isDump) {
    return true;
  }
  // A dump's value may be the very default that the diff omits.
  const knownDefault = omitting.knownDefaults.get(name);
  return (
    knownDefault !== undefined && knownDefault !== listing.values.get(name)
  );
}

function isChanged(name: string, before: ValueSet, after: ValueSet): boolean {
  if (!after.values.has(name)) {
    return isChangeFromOmitted(name, before, after);
  }
  return before.values.has(name)
    ? before.values.get(name) !== after.values.get(name)
    : isChangeFromOmitted(name, after, before);
}

function countUnknownValues(side: ValueSet, other: ValueSet): number {
  return side.omission === 'unknown'
    ? [...other.values.keys()].filter(name => !side.values.has(name)).length
    : 0;
}

/** Values that one text does not cover are not changes. One row counts them. */
function listUnknownRows(before: ValueSet, after: ValueSet): CliChange[] {
  const { unknown } = OMISSION_LABELS;
  return [
    {
      count: countUnknownValues(before, after),
      before: unknown,
      after: 'listed',
    },
    {
      count: countUnknownValues(after, before),
      before: 'listed',
      after: unknown,
    },
  ]
    .filter(({ count }) => count > 0)
    .map(({ count, ...cells }) => ({
      name: `${formatCount(count, 'setting')} not compared`,
      ...cells,
      isUnknown: true,
    }));
}

export function compareValues(before: ValueSet, after: ValueSet): CliChange[] {
  const names = new Set([...after.values.keys(), ...before.values.keys()]);
  const changes = [...names]
    .filter(name => isChanged(name, before, after))
    .map(name => ({
      name,
      before: formatValue(name, before),
      after: formatValue(name, after),
    }));
  return [...changes, ...listUnknownRows(before, after)];
}
