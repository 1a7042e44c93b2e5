import type { DemoFamily } from './demo-family.ts';

export async function seedLedger(_family: DemoFamily): Promise<void> {}
