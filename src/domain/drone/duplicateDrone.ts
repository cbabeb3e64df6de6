import { createId } from '../createId';
import { getCurrentTimestamp } from '../dates';
import { appendSuffix } from '../formatting';
import { MAX_NAME_LENGTH, type Drone } from './drone';

const COPY_SUFFIX_PATTERN = / \(copy(?: \d+)?\)$/;

/** Returns "<name> (copy)", or the first free "<name> (copy N)". */
export function createCopyName(name: string, existingNames: string[]): string {
  const baseName = name.replace(COPY_SUFFIX_PATTERN, '');
  const takenNames = new Set(existingNames);
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ' (copy)' : ` (copy ${copyNumber})`;
    const copyName = appendSuffix(baseName, suffix, MAX_NAME_LENGTH);
    if (!takenNames.has(copyName)) {
      return copyName;
    }
  }
}

/** Copies the configuration, without the history. photoUri names the copy's own photo file. */
export function createDroneCopy(
  source: Drone,
  existingNames: string[],
  photoUri: string | null,
): Drone {
  const timestamp = getCurrentTimestamp();
  return {
    ...source,
    id: createId(),
    name: createCopyName(source.name, existingNames),
    photoUri,
    startingPackCount: null,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}
