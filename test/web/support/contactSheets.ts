import { existsSync, readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';

import { getLaunchOptions } from './chromium';
import { SCREENSHOT_DIRECTORY } from './screenshotOptions';

const SCREENS_PER_SHEET = 8;

const SHEET_STYLE = `
  body { display: inline-grid; grid-template-columns: repeat(4, auto); gap: 16px; margin: 0;
    padding: 16px; background: #333; color: #fff; font: 18px sans-serif; }
  figure { margin: 0; }
  img { display: block; margin-top: 12px; border-radius: 32px; zoom: 0.5; }`;

/** Lists the screenshots that were written to `directory` since `sinceMs`, oldest first. */
function listNewScreenshots(directory: string, sinceMs: number): string[] {
  return readdirSync(directory)
    .map((name) => path.join(directory, name))
    .map((filePath) => ({ filePath, modifiedAtMs: statSync(filePath).mtimeMs }))
    .filter(({ modifiedAtMs }) => modifiedAtMs >= sinceMs)
    .sort((first, second) => first.modifiedAtMs - second.modifiedAtMs)
    .map(({ filePath }) => filePath);
}

function renderSheet(screenshotPaths: string[]): string {
  const figures = screenshotPaths.map(
    (filePath) => `<figure>
      <figcaption>${path.basename(filePath, '.png')}</figcaption>
      <img src="data:image/png;base64,${readFileSync(filePath, 'base64')}">
    </figure>`,
  );
  return `<!doctype html><style>${SHEET_STYLE}</style>${figures.join('')}`;
}

/** Replaces `<feature>.<number>.png` for each feature with screenshots newer than `sinceMs`. */
export async function writeContactSheets(sinceMs: number): Promise<void> {
  if (!existsSync(SCREENSHOT_DIRECTORY)) return;
  const entryPaths = readdirSync(SCREENSHOT_DIRECTORY).map((name) =>
    path.join(SCREENSHOT_DIRECTORY, name),
  );
  const features = entryPaths
    .filter((entryPath) => statSync(entryPath).isDirectory())
    .map((directory) => ({ directory, screenshotPaths: listNewScreenshots(directory, sinceMs) }))
    .filter(({ screenshotPaths }) => screenshotPaths.length > 0);
  if (features.length === 0) return;

  const browser = await chromium.launch(getLaunchOptions());
  const page = await browser.newPage({ viewport: { width: 2400, height: 1900 } });
  for (const { directory, screenshotPaths } of features) {
    for (const entryPath of entryPaths) {
      if (entryPath.startsWith(`${directory}.`)) rmSync(entryPath, { force: true });
    }
    for (let offset = 0; offset < screenshotPaths.length; offset += SCREENS_PER_SHEET) {
      const sheetPath = `${directory}.${offset / SCREENS_PER_SHEET + 1}.png`;
      await page.setContent(renderSheet(screenshotPaths.slice(offset, offset + SCREENS_PER_SHEET)));
      await page.locator('body').screenshot({ path: sheetPath });
      console.log(`Contact sheet: ${sheetPath}`);
    }
  }
  await browser.close();
}
