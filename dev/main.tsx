import { createRoot } from 'react-dom/client';
import { App } from '../App';
import { clearPreviewStorage, PreviewControls } from './PreviewControls';
import { readPreviewSettings, writePreviewSetting } from './previewSettings';
import { storeSampleFleet } from './sample/storeSampleFleet';
import { scaleText } from './scaleText';
import { createPreviewPlatform } from './standIns/createPreviewPlatform';

function getElement(id: string): HTMLElement {
  const element = document.getElementById(id);
  if (element === null) {
    throw new Error(`index.html has no element with id ${id}`);
  }
  return element;
}

async function startPreview(): Promise<void> {
  const { loadsSample, fontScale } = readPreviewSettings();
  if (loadsSample) {
    await clearPreviewStorage();
  }
  const platform = await createPreviewPlatform();
  if (loadsSample) {
    await storeSampleFleet(platform);
    writePreviewSetting('loadsSample', false);
  }
  scaleText(fontScale);
  createRoot(getElement('app')).render(<App platform={platform} />);
  createRoot(getElement('controls')).render(<PreviewControls />);
  getElement('controls').showPopover();
}

startPreview();
