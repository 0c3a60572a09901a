/**
 * Draws the images in apps/mobile/assets and writes its silent audio track.
 * Usage: npx tsx --conditions=source dev/app-assets/generate-app-assets.ts
 */
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { COLORS } from '@virage/theme';
import { chromium } from 'playwright-core';

import { findChromium } from '../prerequisites.ts';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../apps/mobile/assets');

/** `logoScale` keeps the logo inside the area that each platform's mask leaves visible. */
const IMAGES = [
  { fileName: 'icon.png', sizePx: 1024, logoScale: 0.74, background: COLORS.day.actionBackground },
  { fileName: 'adaptive-icon.png', sizePx: 1024, logoScale: 0.5 },
  { fileName: 'notification-icon.png', sizePx: 96, logoScale: 1 },
];

/** A hairpin bend in the shape of a V, driven from a position dot to an arrowhead. */
function createLogoSvg(sizePx: number, logoScale: number): string {
  return `
    <svg width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100" style="display: block">
      <g transform="scale(${logoScale})" color="${COLORS.day.actionForeground}" stroke="currentColor"
         stroke-linecap="round" stroke-linejoin="round">
        <circle cx="-33.5" cy="-27" r="8.5" fill="${COLORS.day.headerSupportingText}" stroke="none" />
        <path d="M-25.2 -6.5 L-12.6 24.7 A10 10 0 0 0 6 24.7 L21.5 -14" fill="none" stroke-width="14" />
        <path d="M0 -22 L15 2 L-15 2 Z" transform="translate(21.5 -14) rotate(22)"
              fill="currentColor" stroke-width="5" />
      </g>
    </svg>`;
}

/** Returns half a second of 8 kHz, 16-bit, mono PCM silence. */
function createSilentWave(): Buffer {
  const sampleRateHz = 8000;
  const dataSizeBytes = sampleRateHz;
  const wave = Buffer.alloc(44 + dataSizeBytes);
  wave.write('RIFF', 0);
  wave.writeUInt32LE(36 + dataSizeBytes, 4);
  wave.write('WAVEfmt ', 8);
  wave.writeUInt32LE(16, 16);
  wave.writeUInt16LE(1, 20);
  wave.writeUInt16LE(1, 22);
  wave.writeUInt32LE(sampleRateHz, 24);
  wave.writeUInt32LE(sampleRateHz * 2, 28);
  wave.writeUInt16LE(2, 32);
  wave.writeUInt16LE(16, 34);
  wave.write('data', 36);
  wave.writeUInt32LE(dataSizeBytes, 40);
  return wave;
}

await writeFile(path.join(OUTPUT_DIRECTORY, 'silence.wav'), createSilentWave());

const browser = await chromium.launch({ executablePath: findChromium() });
try {
  for (const { fileName, sizePx, logoScale, background } of IMAGES) {
    const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
    await page.setContent(
      `<body style="margin: 0; background: ${background ?? 'none'}">${createLogoSvg(sizePx, logoScale)}`,
    );
    await page.screenshot({
      path: path.join(OUTPUT_DIRECTORY, fileName),
      omitBackground: background === undefined,
    });
  }
} finally {
  await browser.close();
}
