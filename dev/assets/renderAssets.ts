import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { chromium } from '@playwright/test';

import { findChromiumPath } from '../findChromiumPath';
import { APP_ICONS } from './appIcons';
import { MARKER_ICONS } from './markerIcons';
import { formatSvg } from './svgImage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../assets');
const FONT_PATH = require.resolve('@expo-google-fonts/inter/800ExtraBold/Inter_800ExtraBold.ttf');

async function renderAssets(): Promise<void> {
  const fontUrl = `data:font/ttf;base64,${await readFile(FONT_PATH, 'base64')}`;
  const style = `<style>@font-face { font-family: Inter; src: url(${fontUrl}) }</style>`;
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    const page = await browser.newPage();
    for (const image of [...APP_ICONS, ...MARKER_ICONS]) {
      await page.setContent(style + formatSvg(image));
      await page
        .locator('svg')
        .screenshot({ path: path.join(OUTPUT_DIRECTORY, image.path), omitBackground: true });
    }
  } finally {
    await browser.close();
  }
}

void renderAssets();
