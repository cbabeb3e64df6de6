import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImageResizer } from '../types';
import { toFilePath, toFileUri } from './fileUri';

interface ImageSize {
  width: number;
  height: number;
}

/** Returns whole pixels, because iOS leaves a translucent edge at a fractional size. */
function calculateTargetSize(size: ImageSize, maxLongEdge: number): ImageSize {
  const scale = Math.min(1, maxLongEdge / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

// Both platforms apply the orientation while decoding, and encode bare pixels,
// so the source's metadata never reaches the output.
export const imageResizer: ImageResizer = {
  async resizeToJpeg(sourcePath, { maxLongEdge, quality }) {
    const context = ImageManipulator.manipulate(toFileUri(sourcePath));
    // Each holds a native bitmap, which the garbage collector would free late.
    const nativeObjects: { release(): void }[] = [context];
    try {
      const sourceImage = await context.renderAsync();
      nativeObjects.push(sourceImage);
      const resizedImage = await context
        .resize(calculateTargetSize(sourceImage, maxLongEdge))
        .renderAsync();
      nativeObjects.push(resizedImage);
      const { uri } = await resizedImage.saveAsync({
        format: SaveFormat.JPEG,
        compress: quality,
      });
      return toFilePath(uri);
    } finally {
      nativeObjects.forEach(nativeObject => nativeObject.release());
    }
  },
};
