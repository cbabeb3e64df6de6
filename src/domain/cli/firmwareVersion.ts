/** Major, minor and patch. From Betaflight 2025.12: year, month and patch. */
export type FirmwareVersion = readonly [number, number, number];

/** Reads the first dotted number of text, as in "4.5" or "v2025.12.3-alpha". */
export function parseFirmwareVersion(text: string): FirmwareVersion | null {
  const match = /(?:^|\D)(\d+)\.(\d+)(?:\.(\d+))?/.exec(text);
  return match && [Number(match[1]), Number(match[2]), Number(match[3] ?? 0)];
}

export function isVersionAtLeast(
  [major, minor, patch]: FirmwareVersion,
  minimum: FirmwareVersion,
): boolean {
  return (major - minimum[0] || minor - minimum[1] || patch - minimum[2]) >= 0;
}
