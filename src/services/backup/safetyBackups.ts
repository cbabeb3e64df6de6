import type {
  FleetRecords,
  ProgressReporter,
} from '../../domain/backup/backupFormat';
import type { FileSystem } from '../../platform/types';
import { removeQuietly } from '../files';
import type { BackupContext } from './backupContext';
import { writeBackupFile } from './writeBackupFile';

const RETAINED_COUNT = 3;
/** The sequence number orders the files, because the device's clock can be set back. */
const FILE_NAME_PATTERN = /^(\d+)-at-(\d+)-drones-(\d+)\.json$/;

/** The fleet as it was before a Replace all. */
export interface SafetyBackup {
  path: string;
  createdAt: string;
  droneCount: number;
}

interface SafetyFile extends SafetyBackup {
  sequenceNumber: number;
}

function getDirectory(fileSystem: FileSystem): string {
  return `${fileSystem.documentsDirectory}/safety-backups`;
}

/** Lists all files, newest first. */
async function listSafetyFiles(fileSystem: FileSystem): Promise<SafetyFile[]> {
  const directory = getDirectory(fileSystem);
  await fileSystem.makeDirectory(directory);
  return (await fileSystem.listDirectory(directory))
    .map(fileName => FILE_NAME_PATTERN.exec(fileName))
    .filter(match => match !== null)
    .map(([fileName, sequenceNumber, epochMilliseconds, droneCount]) => ({
      path: `${directory}/${fileName}`,
      createdAt: new Date(Number(epochMilliseconds)).toISOString(),
      droneCount: Number(droneCount),
      sequenceNumber: Number(sequenceNumber),
    }))
    .sort((left, right) => right.sequenceNumber - left.sequenceNumber);
}

export async function listSafetyBackups(
  fileSystem: FileSystem,
): Promise<SafetyBackup[]> {
  return (await listSafetyFiles(fileSystem))
    .slice(0, RETAINED_COUNT)
    .map(({ path, createdAt, droneCount }) => ({
      path,
      createdAt,
      droneCount,
    }));
}

/** Returns the new file's path. The file is renamed into its directory only when it is complete. */
export async function writeSafetyBackup(
  context: BackupContext,
  records: FleetRecords,
  reportProgress: ProgressReporter,
): Promise<string> {
  const { fileSystem } = context;
  const [newestFile] = await listSafetyFiles(fileSystem);
  const sequenceNumber = (newestFile?.sequenceNumber ?? 0) + 1;
  const fileName = `${sequenceNumber}-at-${Date.now()}-drones-${records.drones.length}.json`;
  const path = `${getDirectory(fileSystem)}/${fileName}`;
  const exported = await writeBackupFile(context, records, reportProgress);
  try {
    await fileSystem.moveFile(exported.path, path);
  } catch (error) {
    await removeQuietly(fileSystem, path);
    await removeQuietly(fileSystem, exported.path);
    throw error;
  }
  return path;
}

/** Never rejects: the next call removes a file that stays behind. */
export async function pruneSafetyBackups(
  fileSystem: FileSystem,
): Promise<void> {
  const files = await listSafetyFiles(fileSystem).catch(() => []);
  for (const { path } of files.slice(RETAINED_COUNT)) {
    await removeQuietly(fileSystem, path);
  }
}
