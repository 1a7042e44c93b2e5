import type { DemoFamily } from './demo-family.ts';

export async function seedMembers(_family: DemoFamily): Promise<void> {}
