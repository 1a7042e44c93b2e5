import { z } from 'zod';

import { LANGUAGES, THEME_NAMES } from '@domain/fields';

import type { AppOptions } from './appPage';
import { resolveRepositoryPath } from './paths';

const SMALL_PHONE_MAX_WIDTH = 360;

const environment = z
  .object({
    SCREEN_THEME: z.enum(THEME_NAMES).default('modern'),
    SCREEN_LANGUAGE: z.enum(LANGUAGES).default('en'),
    SCREEN_WIDTH: z.coerce.number().int().min(320).default(390),
    SCREEN_TEXT_SIZE: z.enum(['standard', 'large', 'largest']).optional(),
  })
  .parse(process.env);

/** Such as screenshots/modern-en-390. Each combination of options has its own directory. */
export const SCREENSHOT_DIRECTORY = resolveRepositoryPath(
  'screenshots',
  Object.values(environment).join('-'),
);

export function readScreenshotOptions(): AppOptions {
  const width = environment.SCREEN_WIDTH;
  const isSmallPhone = width <= SMALL_PHONE_MAX_WIDTH;
  return {
    theme: environment.SCREEN_THEME,
    language: environment.SCREEN_LANGUAGE,
    textSize: environment.SCREEN_TEXT_SIZE,
    viewport: { width, height: isSmallPhone ? 640 : 844 },
    safeAreaInsets: isSmallPhone ? { top: 24, bottom: 0 } : { top: 47, bottom: 34 },
  };
}
