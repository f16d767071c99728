/** Draws every icon from one mark: five days of a week's chart, which are also a barbell and an H. */
import { writeFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import brand from '../assets/brand.json';
import { launchOptions } from './browser';

/** The colours of the outer left plate, the inner left, the bar, the inner right and the outer right. */
type Palette = [string, string, string, string, string];

const ON_DARK: Palette = ['#2DC7B4', '#8B78FF', '#F6F6F4', '#FF7A3D', '#3FB0F2'];
const ON_LIGHT: Palette = ['#0F766E', '#5B45D6', '#16171B', '#C2410C', '#0369A1'];
const WHITE: Palette = ['#FFF', '#FFF', '#FFF', '#FFF', '#FFF'];

/** Widths and heights, on a square of 100. */
const BARS = [
  [12, 38],
  [18, 72],
  [24, 14],
  [18, 72],
  [12, 38],
] as const;
const GAP = 4;

interface Icon {
  file: string;
  size: number;
  /** The mark's share of the width. Android's masks keep only a circle of 61%. */
  scale: number;
  palette: Palette;
  background?: 'square' | 'rounded';
}

const ICONS: Icon[] = [
  { file: 'assets/icon.png', size: 1024, scale: 0.68, palette: ON_DARK, background: 'square' },
  { file: 'assets/adaptive-icon.png', size: 1024, scale: 0.48, palette: ON_DARK },
  { file: 'assets/monochrome-icon.png', size: 1024, scale: 0.48, palette: WHITE },
  { file: 'assets/notification-icon.png', size: 96, scale: 0.92, palette: WHITE },
  { file: 'assets/splash.png', size: 1024, scale: 0.8, palette: ON_LIGHT },
  { file: 'assets/splash-dark.png', size: 1024, scale: 0.8, palette: ON_DARK },
  { file: 'public/icon-192.png', size: 192, scale: 0.68, palette: ON_DARK, background: 'square' },
  { file: 'public/icon-512.png', size: 512, scale: 0.68, palette: ON_DARK, background: 'square' },
  { file: 'public/favicon.png', size: 64, scale: 0.8, palette: ON_DARK, background: 'rounded' },
];

function svgOf({ size, scale, palette, background }: Icon): string {
  let right = -GAP;
  const bars = BARS.map(([width, height], index) => {
    right += GAP + width;
    return `<rect x="${right - width - 50}" y="${-height / 2}" width="${width}" height="${height}" rx="5" fill="${palette[index]}"/>`;
  });
  const ground = `<rect x="-50" y="-50" width="100" height="100" rx="${background === 'rounded' ? 22 : 0}" fill="${brand.darkBackground}"/>`;
  return `<svg width="${size}" height="${size}" viewBox="-50 -50 100 100">
    ${background ? ground : ''}<g transform="scale(${scale})">${bars.join('')}</g>
  </svg>`;
}

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch(launchOptions());
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await page.setContent(svgOf(icon));
    // The App Store refuses an icon with an alpha channel.
    const omitBackground = icon.background !== 'square';
    writeFileSync(icon.file, await page.locator('svg').screenshot({ omitBackground }));
  }
  await browser.close();
}

void drawIcons();
