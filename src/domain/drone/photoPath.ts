export function getPhotoDirectory(documentsDirectory: string): string {
  return `${documentsDirectory}/photos`;
}

/** Resolves a drone's photoUri, which is a file name. */
export function getPhotoPath(
  documentsDirectory: string,
  fileName: string,
): string {
  return `${getPhotoDirectory(documentsDirectory)}/${fileName}`;
}
