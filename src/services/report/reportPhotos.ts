import type { ReportPhoto } from '../../domain/report/report';
import type { PhotoLimits } from '../../domain/report/reportLimits';
import type { Platform } from '../../platform/types';
import { removeQuietly } from '../files';

const JPEG_QUALITY = 0.65;
const THUMBNAIL_EDGE = 128;

type ImagePlatform = Pick<Platform, 'fileSystem' | 'imageResizer'>;

/** Resolves to null when the file at photoPath is missing or cannot be decoded. */
export async function loadReportPhoto(
  { fileSystem, imageResizer }: ImagePlatform,
  photoPath: string,
  limits: PhotoLimits,
): Promise<ReportPhoto | null> {
  const copyPaths: string[] = [];

  async function createCopy(
    sourcePath: string,
    maxLongEdge: number,
  ): Promise<string> {
    const path = await imageResizer.resizeToJpeg(sourcePath, {
      maxLongEdge,
      quality: JPEG_QUALITY,
    });
    copyPaths.push(path);
    return path;
  }

  /** A photo with fine detail, such as grass, exceeds maxByteCount and is scaled down further. */
  async function createSheetImage(): Promise<string> {
    const path = await createCopy(photoPath, limits.maxLongEdge);
    const byteCount = await fileSystem.getByteCount(path);
    if (byteCount <= limits.maxByteCount) {
      return path;
    }
    const scale = Math.sqrt(limits.maxByteCount / byteCount);
    return createCopy(photoPath, Math.floor(limits.maxLongEdge * scale));
  }

  async function readFile(path: string): Promise<string> {
    return fileSystem.readBase64(path, 0, await fileSystem.getByteCount(path));
  }

  try {
    const sheetImagePath = await createSheetImage();
    // Resizing the copy avoids decoding the full-size photo twice.
    const thumbnailPath = await createCopy(sheetImagePath, THUMBNAIL_EDGE);
    return {
      sheetImage: await readFile(sheetImagePath),
      thumbnail: await readFile(thumbnailPath),
    };
  } catch {
    return null;
  } finally {
    await Promise.all(copyPaths.map(path => removeQuietly(fileSystem, path)));
  }
}
