import { screen, waitFor } from '@testing-library/react-native';
import { Buffer } from 'buffer';
import type { TestPlatform } from '../fakes/testPlatform';
import { press } from './renderApp';

export async function waitUntilBackupRead() {
  await waitFor(() =>
    expect(screen.queryByText(/^Reading the backup/)).toBeNull(),
  );
}

/** Presses Import backup, picks a file with this text, and waits for its summary or its refusal. */
export async function importFile({ device }: TestPlatform, text: string) {
  device.pickedFile = Buffer.from(text);
  await press('Import backup');
  await waitUntilBackupRead();
}

/** The text of the file that the share sheet received last. */
export function readSharedFile({ device, fileSystem }: TestPlatform): string {
  return fileSystem.readBytes(device.sharedPaths.at(-1)).toString();
}
