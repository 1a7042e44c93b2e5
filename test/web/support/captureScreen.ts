import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test, type Page } from '@playwright/test';

import { SCREENSHOT_DIRECTORY } from './screenshotOptions';

/** Bounds the wait on a screen that never stops changing, such as one with a spinner. */
const MAX_FRAME_COUNT = 6;

async function captureStableFrame(page: Page): Promise<Buffer> {
  let previousFrame = await page.screenshot({ animations: 'disabled' });
  for (let frameCount = 1; frameCount < MAX_FRAME_COUNT; frameCount += 1) {
    const frame = await page.screenshot({ animations: 'disabled' });
    if (frame.equals(previousFrame)) break;
    previousFrame = frame;
  }
  return previousFrame;
}

/** Writes `<feature>/<name>.png`, where the calling test is in `<feature>.screens.ts`. */
export async function captureScreen(page: Page, name: string): Promise<void> {
  // A phone has no pointer, so nothing may show its hover state.
  await page.mouse.move(0, 0);
  await page.waitForFunction(() => {
    const images = [...document.images];
    // A lazy image on a covered screen, or far down a list, would never load.
    for (const image of images) image.loading = 'eager';
    return document.fonts.status === 'loaded' && images.every((image) => image.complete);
  });
  const featureName = path.basename(test.info().file, '.screens.ts');
  const directory = path.join(SCREENSHOT_DIRECTORY, featureName);
  await mkdir(directory, { recursive: true });
  await writeFile(path.join(directory, `${name}.png`), await captureStableFrame(page));
}
