import { InvalidBackupError } from '../../domain/backup/backupErrors';
import type {
  Backup,
  ProgressReporter,
} from '../../domain/backup/backupFormat';
import { assertWithinLimit } from '../../domain/backup/backupLimits';
import {
  BackupSplitter,
  unescapeJsonString,
} from '../../domain/backup/backupSplitter';
import { quoteText } from '../../domain/backup/enumFields';
import { parseBackup } from '../../domain/backup/parseBackup';
import { removeNullCharacters } from '../../domain/input/removeNullCharacters';
import type { FileSystem } from '../../platform/types';
import { scaleProgress } from './progress';

// Hermes has both, but React Native's types do not declare them.
declare function atob(base64: string): string;
declare function btoa(bytes: string): string;

export interface ReadOptions {
  path: string;
  /** An empty directory that receives the photo files. */
  stagingDirectory: string;
  chunkByteCount: number;
}

export interface BackupContents {
  backup: Backup;
  /** Maps a drone's id to its photo file in stagingDirectory. */
  photoPaths: Map<string, string>;
}

interface SplitFile {
  /** The file's JSON, in which each photo's base64 is an index into stagedPaths. */
  text: string;
  /** null for a photo whose data is damaged. */
  stagedPaths: (string | null)[];
}

/** Returns one character per byte, or the empty string when the data is not base64. */
function decodePhoto(escapedBase64: string): string {
  try {
    return atob(unescapeJsonString(escapedBase64) ?? '');
  } catch {
    return '';
  }
}

async function stagePhoto(
  fileSystem: FileSystem,
  path: string,
  escapedBase64: string,
): Promise<string | null> {
  const bytes = decodePhoto(escapedBase64);
  if (bytes === '') {
    return null;
  }
  assertWithinLimit('photoByteCount', bytes.length);
  // btoa restores the padding and drops the line breaks, both of which iOS needs.
  await fileSystem.appendBase64(path, btoa(bytes));
  return path;
}

/** Passes the bytes through a file, which decodes them in native code. */
async function decodeUtf8(
  fileSystem: FileSystem,
  scratchPath: string,
  bytes: string,
): Promise<string> {
  await fileSystem.appendBase64(scratchPath, btoa(bytes));
  const text = await fileSystem.readText(scratchPath);
  await fileSystem.remove(scratchPath);
  return text;
}

async function splitFile(
  fileSystem: FileSystem,
  { path, stagingDirectory, chunkByteCount }: ReadOptions,
  reportProgress: ProgressReporter,
): Promise<SplitFile> {
  const fileByteCount = await fileSystem.getByteCount(path);
  if (fileByteCount === 0) {
    throw new InvalidBackupError('The file is empty.');
  }
  const splitter = new BackupSplitter();
  const scratchPath = `${stagingDirectory}/text`;
  const stagedPaths: (string | null)[] = [];
  let text = '';
  let pendingBytes = '';
  for (let position = 0; position < fileByteCount; position += chunkByteCount) {
    const byteCount = Math.min(chunkByteCount, fileByteCount - position);
    const chunk = splitter.splitChunk(
      atob(await fileSystem.readBase64(path, position, byteCount)),
    );
    for (const photo of chunk.photos) {
      const photoPath = `${stagingDirectory}/photo-${stagedPaths.length}`;
      stagedPaths.push(await stagePhoto(fileSystem, photoPath, photo));
    }
    // Text is decoded in segments, because Android's heap cannot hold the largest
    // file at once. A segment ends before a quote, so it splits no character.
    const quoteIndex = chunk.text.indexOf('"');
    if (pendingBytes.length >= chunkByteCount && quoteIndex !== -1) {
      const segment = pendingBytes + chunk.text.slice(0, quoteIndex);
      text += await decodeUtf8(fileSystem, scratchPath, segment);
      pendingBytes = chunk.text.slice(quoteIndex);
    } else {
      pendingBytes += chunk.text;
    }
    await reportProgress((position + byteCount) / fileByteCount);
  }
  text += await decodeUtf8(fileSystem, scratchPath, pendingBytes);
  return { text, stagedPaths };
}

function cleanJsonValue(_key: string, value: unknown): unknown {
  return typeof value === 'string' ? removeNullCharacters(value) : value;
}

function parseJson(text: string): unknown {
  // A reviver slows JSON.parse several times over, so it runs only when needed.
  const reviver = text.includes('\\u0000') ? cleanJsonValue : undefined;
  try {
    // trimStart also removes a byte order mark.
    return JSON.parse(text.trimStart(), reviver);
  } catch {
    throw new InvalidBackupError('The file is incomplete or damaged.');
  }
}

/** Reads, migrates and validates a backup file. Holds one photo in memory at a time. */
export async function readBackupFile(
  fileSystem: FileSystem,
  options: ReadOptions,
  reportProgress: ProgressReporter,
): Promise<BackupContents> {
  const { text, stagedPaths } = await splitFile(
    fileSystem,
    options,
    scaleProgress(reportProgress, 0, 0.8),
  );
  const backup = await parseBackup(
    parseJson(text),
    scaleProgress(reportProgress, 0.8, 1),
  );
  const photoPaths = new Map<string, string>();
  for (const { id, base64: photoIndex } of backup.photos) {
    const stagedPath = stagedPaths[Number(photoIndex)];
    if (!stagedPath) {
      const drone = backup.records.drones.find(item => item.id === id);
      throw new InvalidBackupError(
        `The photo of drone ${quoteText(drone?.name ?? id)} is damaged.`,
      );
    }
    photoPaths.set(id, stagedPath);
  }
  return { backup, photoPaths };
}
