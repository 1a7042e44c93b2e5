import 'reflect-metadata';

import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { ServerConfig } from '../config/server-config.ts';
import { Database } from '../db/database.ts';
import { spaces } from '../db/schema/spaces.ts';
import { idSchema } from '../domain/fields.ts';
import { PLAN_NAMES } from '../domain/plans.ts';
import { runProgram, StartupError } from '../errors/startup-error.ts';
import { SpacePlansService } from '../members/space-plans.service.ts';
import { SpaceWriter } from '../sync/space-writer.ts';

const USAGE = `Usage: npm run plan:set -- <space ID or invite code> <${PLAN_NAMES.join('|')}> [expiry as YYYY-MM-DD]`;

const argumentsSchema = z.tuple([z.string(), z.enum(PLAN_NAMES), z.iso.date().optional()]);

await runProgram(async () => {
  const { data } = argumentsSchema.safeParse(process.argv.slice(2));
  if (!data) throw new StartupError(USAGE);
  const [spaceKey, plan, expiryDate] = data;

  const database = new Database(new ServerConfig(process.env));
  try {
    const isRequestedSpace = idSchema.safeParse(spaceKey).success
      ? eq(spaces.id, spaceKey)
      : eq(spaces.inviteCode, spaceKey.replaceAll(' ', '').toUpperCase());
    const [space] = await database.db.select().from(spaces).where(isRequestedSpace);
    if (!space) throw new StartupError(`No space has the ID or invite code ${spaceKey}`);

    const expiresAt = expiryDate ? new Date(expiryDate) : null;
    await new SpacePlansService(new SpaceWriter(database)).setPlan(space.id, plan, expiresAt);
    console.log(
      `Space ${space.id} has plan ${plan}, expiring ${expiresAt?.toISOString() ?? 'never'}`,
    );
  } finally {
    await database.pool.end();
  }
});
