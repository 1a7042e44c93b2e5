import type { Locator } from '@playwright/test';

/** Presses `button`, and answers the preview's file picker with `contents`. */
export async function pickFiles(button: Locator, ...contents: Buffer[]): Promise<void> {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  const files = contents.map((buffer, index) =>
    buffer.includes('moov')
      ? { name: `${index}.mp4`, mimeType: 'video/mp4', buffer }
      : { name: `${index}.jpg`, mimeType: 'image/jpeg', buffer },
  );
  await (await fileChooser).setFiles(files);
}
