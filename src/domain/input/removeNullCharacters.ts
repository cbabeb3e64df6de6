/** SQLite's bindings end a text value at U+0000, which would silently drop the rest. */
export function removeNullCharacters(text: string): string {
  return text.replaceAll('\0', '');
}
