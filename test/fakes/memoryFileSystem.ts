import { Buffer } from 'buffer';
import type { FileSystem } from '../../src/platform/types';
import type { FaultInjector } from './faultInjector';

/** Maps each path to its bytes, or to null for a directory. */
export type FileEntries = Map<string, Uint8Array | null>;

export interface MemoryFileSystem extends FileSystem {
  entries: FileEntries;
  readBytes(path: string): Buffer;
  writeBytes(path: string, bytes: Uint8Array): void;
}

function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/'));
}

/** An in-memory file system with the stricter platform's behaviour in each case. */
export function createMemoryFileSystem(
  faults?: FaultInjector,
  entries: FileEntries = new Map(),
): MemoryFileSystem {
  entries.set('/documents', null).set('/cache', null);

  function assertDirectory(path: string): void {
    if (entries.get(path) !== null) {
      throw new Error(`ENOENT: no directory at ${path}`);
    }
  }

  function readBytes(path: string): Buffer {
    const bytes = entries.get(path);
    if (!bytes) {
      throw new Error(`ENOENT: no file at ${path}`);
    }
    return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  }

  function writeBytes(path: string, bytes: Uint8Array): void {
    assertDirectory(getParentPath(path));
    entries.set(path, bytes);
  }

  function appendBytes(path: string, bytes: Buffer): void {
    writeBytes(
      path,
      entries.has(path) ? Buffer.concat([readBytes(path), bytes]) : bytes,
    );
  }

  function copyFile(sourcePath: string, destinationPath: string): void {
    if (entries.has(destinationPath)) {
      throw new Error(`EEXIST: destinationPath ${destinationPath} exists`);
    }
    writeBytes(destinationPath, readBytes(sourcePath));
  }

  function defineOperation<Rest extends unknown[], Result>(
    name: string,
    operation: (path: string, ...rest: Rest) => Result,
  ): (path: string, ...rest: Rest) => Promise<Result> {
    return async (path, ...rest) => {
      faults?.checkOperation(`file ${name} ${path}`);
      return operation(path, ...rest);
    };
  }

  return {
    entries,
    readBytes,
    writeBytes,
    documentsDirectory: '/documents',
    cacheDirectory: '/cache',
    getUri: path => `file://${path}`,
    exists: defineOperation('exists', path => entries.has(path)),
    getByteCount: defineOperation(
      'getByteCount',
      path => readBytes(path).length,
    ),
    makeDirectory: defineOperation('makeDirectory', path => {
      for (let parent = path; parent !== ''; parent = getParentPath(parent)) {
        entries.set(parent, null);
      }
    }),
    listDirectory: defineOperation('listDirectory', path => {
      assertDirectory(path);
      return [...entries.keys()]
        .filter(entryPath => getParentPath(entryPath) === path)
        .map(entryPath => entryPath.slice(path.length + 1));
    }),
    copyFile: defineOperation('copyFile', copyFile),
    moveFile: defineOperation('moveFile', (path, destinationPath: string) => {
      copyFile(path, destinationPath);
      entries.delete(path);
    }),
    remove: defineOperation('remove', path => {
      if (!entries.delete(path)) {
        throw new Error(`ENOENT: nothing at ${path}`);
      }
      [...entries.keys()]
        .filter(entryPath => entryPath.startsWith(`${path}/`))
        .forEach(entryPath => entries.delete(entryPath));
    }),
    readBase64: defineOperation(
      'readBase64',
      (path, position: number, byteCount: number) => {
        const bytes = readBytes(path);
        if (byteCount <= 0 || position + byteCount > bytes.length) {
          throw new Error(
            `position ${position} and byteCount ${byteCount} are outside ${path}`,
          );
        }
        return bytes.toString('base64', position, position + byteCount);
      },
    ),
    appendBase64: defineOperation('appendBase64', (path, base64: string) =>
      appendBytes(path, Buffer.from(base64, 'base64')),
    ),
    readText: defineOperation('readText', path => readBytes(path).toString()),
    appendText: defineOperation('appendText', (path, text: string) =>
      appendBytes(path, Buffer.from(text)),
    ),
  };
}
