import { chromium, type Page } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { findChromium } from '../dev/findChromium';
import { LOGO_COLORS } from './icons/logo';
import {
  buildGradientDrawable,
  buildIconSvg,
  buildLogoSvg,
  buildVectorDrawable,
} from './icons/logoFormats';
import { resolveProjectPath } from './projectPaths';

const ANDROID_RESOURCES = resolveProjectPath('android/app/src/main/res');
const IOS_ASSETS = resolveProjectPath('ios/Quadbay/Images.xcassets');

const ANDROID_DRAWABLES = {
  'drawable/ic_launcher_background.xml': buildGradientDrawable(),
  'drawable/ic_launcher_foreground.xml': buildVectorDrawable(LOGO_COLORS.icon),
  'drawable/ic_launcher_monochrome.xml': buildVectorDrawable(
    LOGO_COLORS.monochrome,
  ),
  'drawable/launch_logo.xml': buildVectorDrawable(LOGO_COLORS.light),
  'drawable-night/launch_logo.xml': buildVectorDrawable(LOGO_COLORS.dark),
};

/** Pixel sizes of the launcher icon for Android 7, which has no adaptive icons. */
const LEGACY_ICON_SIZES = {
  mdpi: 48,
  hdpi: 72,
  xhdpi: 96,
  xxhdpi: 144,
  xxxhdpi: 192,
};
const LEGACY_ICON_CORNER_RADIUS = 16;
const IOS_ICON_SIZE = 1024;
const IOS_LAUNCH_LOGO_POINTS = 192;

async function writePng(
  page: Page,
  outputPath: string,
  image: { svg: string; size: number; isOpaque?: boolean },
): Promise<void> {
  await page.setViewportSize({ width: image.size, height: image.size });
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block }</style>${image.svg}`,
  );
  await page.screenshot({ path: outputPath, omitBackground: !image.isOpaque });
}

async function writeAndroidIcons(page: Page): Promise<void> {
  for (const [name, xml] of Object.entries(ANDROID_DRAWABLES)) {
    const outputPath = path.join(ANDROID_RESOURCES, name);
    await mkdir(path.dirname(outputPath), { recursive: true });
    await writeFile(outputPath, xml);
  }
  const svg = buildIconSvg(LOGO_COLORS.icon, LEGACY_ICON_CORNER_RADIUS);
  for (const [density, size] of Object.entries(LEGACY_ICON_SIZES)) {
    await writePng(
      page,
      `${ANDROID_RESOURCES}/mipmap-${density}/ic_launcher.png`,
      { svg, size },
    );
  }
}

async function writeIosIcons(page: Page): Promise<void> {
  // The App Store rejects an icon with an alpha channel, and iOS rounds the corners.
  await writePng(page, `${IOS_ASSETS}/AppIcon.appiconset/AppIcon.png`, {
    svg: buildIconSvg(LOGO_COLORS.icon, 0),
    size: IOS_ICON_SIZE,
    isOpaque: true,
  });
  for (const theme of ['light', 'dark'] as const) {
    for (const scale of [2, 3]) {
      await writePng(
        page,
        `${IOS_ASSETS}/LaunchLogo.imageset/${theme}@${scale}x.png`,
        {
          svg: buildLogoSvg(LOGO_COLORS[theme]),
          size: IOS_LAUNCH_LOGO_POINTS * scale,
        },
      );
    }
  }
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage();
    await writeAndroidIcons(page);
    await writeIosIcons(page);
  } finally {
    await browser.close();
  }
}

generateIcons();
