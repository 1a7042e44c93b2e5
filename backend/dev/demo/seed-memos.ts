import type { DemoFamily } from './demo-family.ts';

export async function seedMemos(_family: DemoFamily): Promise<void> {}
