import { z } from 'zod';

/** The address of this run's API server, which globalSetup.ts sets. */
export function getApiUrl(): string {
  return z.url().parse(process.env.KINYARD_API_URL);
}

/** The address of this run's exported preview, which globalSetup.ts sets. */
export function getPreviewUrl(): string {
  return z.url().parse(process.env.KINYARD_PREVIEW_URL);
}
