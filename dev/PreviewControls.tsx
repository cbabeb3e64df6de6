import { clear } from 'idb-keyval';
import type { ReactElement } from 'react';
import { readPreviewSettings, writePreviewSetting } from './previewSettings';
import { FILE_STORE } from './standIns/browserFileSystem';

const CONDITIONS = [
  { name: 'refusesPermissions', label: 'Refuse permissions' },
  { name: 'isDiskFull', label: 'Disk is full' },
] as const;

export async function clearPreviewStorage(): Promise<void> {
  localStorage.clear();
  await Promise.all([clear(), clear(FILE_STORE)]);
}

async function resetPreview(): Promise<void> {
  await clearPreviewStorage();
  location.reload();
}

function loadSampleFleet(): void {
  writePreviewSetting('loadsSample', true);
  location.reload();
}

function setLargeText(isLarge: boolean): void {
  writePreviewSetting('fontScale', isLarge ? 2 : 1);
  location.reload();
}

/** The panel beside the phone frame. */
export function PreviewControls(): ReactElement {
  const settings = readPreviewSettings();
  return (
    <>
      <strong>Quadbay preview</strong>
      <button onClick={loadSampleFleet}>Load sample fleet</button>
      <button onClick={resetPreview}>Reset</button>
      {CONDITIONS.map(({ name, label }) => (
        <label key={name}>
          <input
            type="checkbox"
            defaultChecked={settings[name]}
            onChange={event => writePreviewSetting(name, event.target.checked)}
          />
          {label}
        </label>
      ))}
      <label>
        <input
          type="checkbox"
          defaultChecked={settings.fontScale > 1}
          onChange={event => setLargeText(event.target.checked)}
        />
        200% text size
      </label>
    </>
  );
}
