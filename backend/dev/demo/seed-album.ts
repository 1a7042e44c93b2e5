import type { DemoFamily } from './demo-family.ts';

export async function seedAlbum(_family: DemoFamily): Promise<void> {}
