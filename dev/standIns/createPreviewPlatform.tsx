import type { ReactElement } from 'react';
import { version } from '../../package.json';
import type { DatePickerProps, Platform } from '../../src/platform/types';
import { createFaultInjector } from '../../test/fakes/faultInjector';
import { createPreviewPdfRenderer } from '../pdf/pdfRenderer';
import { createPreviewPdfViewer } from '../pdf/PdfViewer';
import { readPreviewSettings } from '../previewSettings';
import { openBrowserDatabase } from './browserDatabase';
import { showBrowserDialog } from './browserDialogs';
import { createBrowserFileCapabilities } from './browserFiles';
import { createBrowserFileSystem } from './browserFileSystem';

const WRITE_OPERATION_PATTERN = /^(sql BEGIN|file (append|copyFile|moveFile))/;

function BrowserDatePicker({
  label,
  value,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="date-input"
      aria-label={label}
      value={value}
      max={maximumDate}
      onClick={event => event.currentTarget.showPicker()}
      onChange={event => event.target.value && onChange(event.target.value)}
    />
  );
}

export async function createPreviewPlatform(): Promise<Platform> {
  const faults = createFaultInjector();
  faults.failWhen(
    operation =>
      readPreviewSettings().isDiskFull &&
      WRITE_OPERATION_PATTERN.test(operation),
  );
  const fileSystem = await createBrowserFileSystem(faults);
  const { fontScale } = readPreviewSettings();
  return {
    ...createBrowserFileCapabilities(fileSystem),
    fileSystem,
    openDatabase: () => openBrowserDatabase(faults),
    keyValueStore: {
      getItem: async key => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      removeItem: async key => localStorage.removeItem(key),
    },
    permissions: {
      requestAccess: async () => !readPreviewSettings().refusesPermissions,
      async openSystemSettings() {
        const message = 'The phone opens its settings for Quadbay here.';
        await showBrowserDialog({
          title: 'System settings',
          message,
          actions: [],
          cancelLabel: 'OK',
        });
      },
    },
    pdfRenderer: createPreviewPdfRenderer(fileSystem),
    PdfViewer: createPreviewPdfViewer(fileSystem),
    DatePicker: BrowserDatePicker,
    dialogs: { showDialog: showBrowserDialog },
    haptics: { triggerEffect: () => {} },
    clipboard: {
      getText: () => navigator.clipboard.readText(),
      setText: text => navigator.clipboard.writeText(text),
    },
    useFontScale: () => fontScale,
    setSystemTheme(theme) {
      document.body.style.colorScheme =
        theme === 'system' ? 'light dark' : theme;
    },
    appVersion: version,
    regionCode: new Intl.Locale(navigator.language).region ?? null,
  };
}
