import { createId } from '../../src/domain/createId';
import type { Platform } from '../../src/platform/types';
import type { MemoryFileSystem } from '../../test/fakes/memoryFileSystem';

type FileCapabilities = Pick<
  Platform,
  'imagePicker' | 'imageResizer' | 'documentPicker' | 'shareSheet'
>;

function chooseFile(accept: string): Promise<File | null> {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    accept,
  });
  return new Promise(resolve => {
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

/** The pickers are the browser's file chooser, and sharing or saving downloads the file. */
export function createBrowserFileCapabilities(
  fileSystem: MemoryFileSystem,
): FileCapabilities {
  function readBlob(path: string, type?: string): Blob {
    return new Blob([new Uint8Array(fileSystem.readBytes(path))], { type });
  }

  async function writeCacheFile(blob: Blob): Promise<string> {
    const path = `${fileSystem.cacheDirectory}/${createId()}`;
    fileSystem.writeBytes(path, new Uint8Array(await blob.arrayBuffer()));
    return path;
  }

  async function downloadFile(
    path: string,
    mimeType: string,
  ): Promise<boolean> {
    const href = URL.createObjectURL(readBlob(path, mimeType));
    Object.assign(document.createElement('a'), {
      href,
      download: path.split('/').pop(),
    }).click();
    return true;
  }

  return {
    imagePicker: {
      async pickImage() {
        const file = await chooseFile('image/*');
        return file
          ? { status: 'picked', path: await writeCacheFile(file) }
          : { status: 'cancelled' };
      },
    },
    imageResizer: {
      async resizeToJpeg(sourcePath, { maxLongEdge, quality }) {
        const image = await createImageBitmap(readBlob(sourcePath));
        const scale = Math.min(
          maxLongEdge / Math.max(image.width, image.height),
          1,
        );
        const canvas = new OffscreenCanvas(
          Math.round(image.width * scale),
          Math.round(image.height * scale),
        );
        canvas
          .getContext('2d')
          ?.drawImage(image, 0, 0, canvas.width, canvas.height);
        return writeCacheFile(
          await canvas.convertToBlob({ type: 'image/jpeg', quality }),
        );
      },
    },
    documentPicker: {
      async pickFile() {
        const file = await chooseFile('');
        return file && writeCacheFile(file);
      },
      saveFile: downloadFile,
    },
    shareSheet: { shareFile: downloadFile },
  };
}
