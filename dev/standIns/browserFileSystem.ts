import { createStore, del, entries, set } from 'idb-keyval';
import type { FaultInjector } from '../../test/fakes/faultInjector';
import {
  createMemoryFileSystem,
  type MemoryFileSystem,
} from '../../test/fakes/memoryFileSystem';

type FileContent = Uint8Array | null;

export const FILE_STORE = createStore('quadbay-files', 'files');

/** Mirrors the documents directory to IndexedDB. The cache lasts until the page reloads. */
class PersistentEntries extends Map<string, FileContent> {
  restoreEntry(path: string, content: FileContent): void {
    super.set(path, content);
  }

  set(path: string, content: FileContent): this {
    if (path.startsWith('/documents/')) {
      set(path, content, FILE_STORE);
    }
    return super.set(path, content);
  }

  delete(path: string): boolean {
    del(path, FILE_STORE);
    return super.delete(path);
  }
}

export async function createBrowserFileSystem(
  faults: FaultInjector,
): Promise<MemoryFileSystem> {
  const fileEntries = new PersistentEntries();
  for (const [path, content] of await entries<string, FileContent>(
    FILE_STORE,
  )) {
    fileEntries.restoreEntry(path, content);
  }
  const objectUrls = new Map<string, string>();
  return {
    ...createMemoryFileSystem(faults, fileEntries),
    getUri(path) {
      // A missing file becomes an empty image, which fails to load as it would on the phone.
      const url =
        objectUrls.get(path) ??
        URL.createObjectURL(
          new Blob([new Uint8Array(fileEntries.get(path) ?? [])]),
        );
      objectUrls.set(path, url);
      return url;
    },
  };
}
