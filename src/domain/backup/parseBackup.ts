import * as z from 'zod';
import { timestampSchema } from '../dates';
import { formatCount } from '../formatting';
import {
  createForeignFileError,
  InvalidBackupError,
  NewerBackupError,
} from './backupErrors';
import {
  collectIds,
  isJsonObject,
  type Backup,
  type JsonObject,
  type ProgressReporter,
} from './backupFormat';
import { assertWithinLimit } from './backupLimits';
import {
  CURRENT_SCHEMA_VERSION,
  migrateDocument,
  type BackupDocument,
} from './migrations';
import { parseRecords, type ParseListener } from './parseRecords';
import { RECORD_KINDS, type BackupArrays } from './recordKinds';

type ArrayName = keyof BackupArrays;

const ARRAY_NAMES = Object.keys(RECORD_KINDS) as ArrayName[];

/** The two fields that every version has. Other apps write a schemaVersion too. */
const envelopeSchema = z.looseObject({
  schemaVersion: z.int().min(1),
  drones: z.custom<unknown[]>(Array.isArray),
});
const exportedAtSchema = timestampSchema.nullable().catch(null);

function parseEnvelope(json: unknown): BackupDocument {
  const { data: envelope } = envelopeSchema.safeParse(json);
  if (!envelope) {
    throw createForeignFileError(
      'It has no schema version or no list of drones.',
    );
  }
  if (envelope.schemaVersion > CURRENT_SCHEMA_VERSION) {
    throw new NewerBackupError(envelope.schemaVersion);
  }
  assertWithinLimit('droneCount', envelope.drones.length);
  const { drones } = envelope;
  if (!drones.every(isJsonObject)) {
    throw new InvalidBackupError('Its list of drones is not readable.');
  }
  return { ...envelope, drones };
}

/** A missing array is empty. */
function getArray(document: JsonObject, name: ArrayName): unknown[] {
  const values = document[name] ?? [];
  if (!Array.isArray(values)) {
    throw new InvalidBackupError(
      `Its list of ${RECORD_KINDS[name].plural} is not readable.`,
    );
  }
  return values;
}

/** Migrates and validates the parsed JSON of a backup file of any version. */
export async function parseBackup(
  json: unknown,
  reportProgress: ProgressReporter,
): Promise<Backup> {
  const envelope = parseEnvelope(json);
  const document = migrateDocument(envelope);
  const totalCount = ARRAY_NAMES.reduce(
    (sum, name) => sum + getArray(document, name).length,
    0,
  );
  const adjustments: string[] = [];
  let parsedCount = 0;
  const listener: ParseListener = {
    onAdjustment: sentence => adjustments.push(sentence),
    onBatchParsed(itemCount) {
      parsedCount += itemCount;
      return reportProgress(parsedCount / totalCount);
    },
  };

  function parseArray<Name extends ArrayName>(
    name: Name,
  ): Promise<BackupArrays[Name][number][]> {
    return parseRecords(RECORD_KINDS[name], getArray(document, name), listener);
  }

  /** Omits the items whose parent is not in the file, and records an adjustment for them. */
  async function parseChildren<Name extends ArrayName>(
    name: Name,
    parentNoun: string,
    hasParent: (item: BackupArrays[Name][number]) => boolean,
  ): Promise<BackupArrays[Name][number][]> {
    const items = await parseArray(name);
    const children = items.filter(hasParent);
    const orphanCount = items.length - children.length;
    if (orphanCount > 0) {
      const { singular, plural } = RECORD_KINDS[name];
      adjustments.push(
        `Left out: ${formatCount(orphanCount, singular, plural)} whose ${parentNoun} is not in this backup.`,
      );
    }
    return children;
  }

  const drones = await parseArray('drones');
  const batteryPacks = await parseArray('batteryPacks');
  const droneIds = collectIds(drones);
  const packIds = collectIds(batteryPacks);
  const hasDrone = (item: { droneId: string }) => droneIds.has(item.droneId);
  const hasPack = (item: { packId: string }) => packIds.has(item.packId);
  return {
    schemaVersion: envelope.schemaVersion,
    exportedAt: exportedAtSchema.parse(envelope.exportedAt),
    records: {
      drones,
      snapshots: await parseChildren('snapshots', 'drone', hasDrone),
      logEntries: await parseChildren('logEntries', 'drone', hasDrone),
      batteryPacks,
      packUses: await parseChildren('packUses', 'pack', hasPack),
      resistanceReadings: await parseChildren(
        'resistanceReadings',
        'pack',
        hasPack,
      ),
    },
    photos: await parseChildren('photos', 'drone', ({ id }) =>
      droneIds.has(id),
    ),
    adjustments,
  };
}
