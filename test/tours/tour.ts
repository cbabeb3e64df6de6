import type { Page } from '@playwright/test';

/** The steps that walk through the app. The screenshots and the accessibility scan share them. */
export interface TourContext {
  page: Page;
  /** Opens the preview with the given settings, such as loadsSample. */
  openApp(settings?: Record<string, boolean>): Promise<void>;
  press(name: string | RegExp, role?: string): Promise<void>;
  typeText(label: string, text: string): Promise<void>;
  /** Presses the button and answers its file chooser. */
  chooseFile(buttonName: string, content: Buffer | string): Promise<void>;
  /** Waits for the text, then hands the state to the tour's consumer. */
  capture(stateName: string, expectedText: string | RegExp): Promise<void>;
}

export type Tour = (context: TourContext) => Promise<void>;

export const COLOR_SCHEMES = ['light', 'dark'] as const;

/** Resolves once nothing is animating, which react-native-web does through inline styles. */
export function waitUntilStable(page: Page) {
  return page.evaluate(
    () =>
      new Promise<void>(resolve => {
        const finish = () => {
          observer.disconnect();
          resolve();
        };
        let timer = setTimeout(finish, 200);
        const observer = new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(finish, 200);
        });
        observer.observe(document.body, {
          subtree: true,
          childList: true,
          attributes: true,
        });
      }),
  );
}

export function createTourContext(
  page: Page,
  fontScale: number,
  onState: (stateName: string) => Promise<void>,
): TourContext {
  async function press(name, role = 'button') {
    // A sheet or a dialog comes after the screen that it covers.
    await page.getByRole(role, { name, exact: true }).last().click();
  }
  return {
    page,
    press,
    async openApp(settings = {}) {
      await page.goto(`/?${new URLSearchParams({ ...settings, fontScale })}`);
    },
    typeText: (label, text) =>
      page.getByRole('textbox', { name: label, exact: true }).fill(text),
    async chooseFile(buttonName, content) {
      const chooser = page.waitForEvent('filechooser');
      await press(buttonName);
      await (
        await chooser
      ).setFiles({
        name: 'file',
        mimeType: 'application/octet-stream',
        buffer: Buffer.from(content),
      });
    },
    async capture(stateName, expectedText) {
      await page
        .getByText(expectedText)
        .filter({ visible: true })
        .first()
        .waitFor({ timeout: 60_000 });
      await waitUntilStable(page);
      await onState(stateName);
    },
  };
}

/** Searches for the sample drone, which may be outside the rendered part of the list. */
export async function openSampleDrone(
  { page, press }: TourContext,
  name: string,
) {
  await page.getByRole('searchbox').fill(name);
  await press(new RegExp(`^${name}`));
}
