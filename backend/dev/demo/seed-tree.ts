import type { DemoFamily } from './demo-family.ts';

export async function seedTree(_family: DemoFamily): Promise<void> {}
