import { InvalidBackupError } from '../../domain/backup/backupErrors';
import {
  countAllRecords,
  type FleetRecords,
  type ProgressReporter,
} from '../../domain/backup/backupFormat';
import { assertWithinLimit } from '../../domain/backup/backupLimits';
import { CURRENT_SCHEMA_VERSION } from '../../domain/backup/migrations';
import { parseBackup } from '../../domain/backup/parseBackup';
import { getCurrentTimestamp, getToday } from '../../domain/dates';
import type { Drone } from '../../domain/drone/drone';
import { UserFacingError } from '../../domain/errors';
import type { FileSystem } from '../../platform/types';
import { removeQuietly } from '../files';
import type { BackupContext } from './backupContext';
import { scaleProgress } from './progress';

/** Text is buffered up to this many characters per write. */
const WRITE_BUFFER_LENGTH = 256 * 1024;

export interface ExportedBackup {
  path: string;
  droneCount: number;
  snapshotCount: number;
  /** Drones that were exported without their photo, because its file is missing. */
  missingPhotoCount: number;
}

interface PhotoFile {
  id: string;
  path: string;
  byteCount: number;
}

/** Lists the drones' photo files that exist and are not empty. */
async function listPhotoFiles(
  { fileSystem, photoStore }: BackupContext,
  drones: Drone[],
): Promise<PhotoFile[]> {
  const photoFiles: PhotoFile[] = [];
  for (const { id, photoUri } of drones) {
    const path = photoUri === null ? null : photoStore.getPath(photoUri);
    if (path === null || !(await fileSystem.exists(path))) {
      continue;
    }
    const byteCount = await fileSystem.getByteCount(path);
    assertWithinLimit('photoByteCount', byteCount);
    if (byteCount > 0) {
      photoFiles.push({ id, path, byteCount });
    }
  }
  return photoFiles;
}

/** Writes the start of the file, up to the opening bracket of photos, with one record per line. */
async function writeRecords(
  fileSystem: FileSystem,
  path: string,
  records: FleetRecords,
  reportProgress: ProgressReporter,
): Promise<void> {
  const arrays: [string, object[]][] = Object.entries(records);
  const totalCount = countAllRecords(records);
  let writtenCount = 0;
  let buffer = `{\n"schemaVersion":${CURRENT_SCHEMA_VERSION},\n"exportedAt":"${getCurrentTimestamp()}"`;
  for (const [name, items] of arrays) {
    buffer += `,\n"${name}":[`;
    for (const [index, item] of items.entries()) {
      buffer += `${index === 0 ? '' : ','}\n${JSON.stringify(item)}`;
      writtenCount += 1;
      if (buffer.length >= WRITE_BUFFER_LENGTH) {
        await fileSystem.appendText(path, buffer);
        buffer = '';
        await reportProgress(writtenCount / totalCount);
      }
    }
    buffer += ']';
  }
  await fileSystem.appendText(path, `${buffer},\n"photos":[`);
}

/** Writes the rest of the file, one photo at a time. Returns the byte count of the base64 data. */
async function writePhotos(
  fileSystem: FileSystem,
  path: string,
  photoFiles: PhotoFile[],
  reportProgress: ProgressReporter,
): Promise<number> {
  let base64ByteCount = 0;
  for (const [index, photo] of photoFiles.entries()) {
    const base64 = await fileSystem.readBase64(photo.path, 0, photo.byteCount);
    await fileSystem.appendText(
      path,
      `${index === 0 ? '' : ','}\n{"id":${JSON.stringify(photo.id)},"mime":"image/jpeg","base64":"${base64}"}`,
    );
    base64ByteCount += base64.length;
    await reportProgress((index + 1) / photoFiles.length);
  }
  await fileSystem.appendText(path, ']\n}\n');
  return base64ByteCount;
}

/** Rejects with InvalidBackupError when an import would refuse the file. */
async function writeValidatedFile(
  context: BackupContext,
  path: string,
  records: FleetRecords,
  reportProgress: ProgressReporter,
): Promise<ExportedBackup> {
  const { fileSystem } = context;
  await parseBackup(
    { schemaVersion: CURRENT_SCHEMA_VERSION, ...records },
    scaleProgress(reportProgress, 0, 0.1),
  );
  const photoFiles = await listPhotoFiles(context, records.drones);
  await writeRecords(
    fileSystem,
    path,
    records,
    scaleProgress(reportProgress, 0.1, 0.2),
  );
  const base64ByteCount = await writePhotos(
    fileSystem,
    path,
    photoFiles,
    scaleProgress(reportProgress, 0.2, 1),
  );
  const fileByteCount = await fileSystem.getByteCount(path);
  assertWithinLimit('textByteCount', fileByteCount - base64ByteCount);
  const photoUriCount = records.drones.filter(
    ({ photoUri }) => photoUri !== null,
  ).length;
  return {
    path,
    droneCount: records.drones.length,
    snapshotCount: records.snapshots.length,
    missingPhotoCount: photoUriCount - photoFiles.length,
  };
}

/** Writes the records and their photos to a dated file in a new temporary directory. */
export async function writeBackupFile(
  context: BackupContext,
  records: FleetRecords,
  reportProgress: ProgressReporter,
): Promise<ExportedBackup> {
  const directory = await context.temporaryStorage.createDirectory();
  const path = `${directory}/Quadbay-backup-${getToday()}.json`;
  try {
    return await writeValidatedFile(context, path, records, reportProgress);
  } catch (error) {
    await removeQuietly(context.fileSystem, directory);
    throw error instanceof InvalidBackupError
      ? new UserFacingError('Your fleet cannot be backed up', error.detail)
      : error;
  }
}
