import type { DemoFamily } from './demo-family.ts';

export async function seedChat(_family: DemoFamily): Promise<void> {}
