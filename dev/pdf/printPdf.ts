import { chromium } from '@playwright/test';
import { findChromium } from '../findChromium';
import type { PrintRequest } from './printRequest';

const POINTS_PER_INCH = 72;

const OFFLINE_ARGUMENTS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-quic',
  '--host-resolver-rules=MAP * ~NOTFOUND',
];

function formatInches(points: number): string {
  return `${points / POINTS_PER_INCH}in`;
}

/** Prints html in a new Chromium process that runs no script and has no network access. */
export async function printPdf({ html, page }: PrintRequest): Promise<Buffer> {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: OFFLINE_ARGUMENTS,
  });
  try {
    const tab = await browser.newPage({
      javaScriptEnabled: false,
      offline: true,
    });
    await tab.setContent(html);
    const margin = formatInches(page.margin);
    return await tab.pdf({
      width: formatInches(page.width),
      height: formatInches(page.height),
      margin: { top: margin, right: margin, bottom: margin, left: margin },
      printBackground: true,
    });
  } finally {
    await browser.close();
  }
}
