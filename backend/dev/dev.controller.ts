import { randomUUID } from 'node:crypto';

import { Body, Controller, Get, Post, Query } from '@nestjs/common';
import { z } from 'zod';

import { findUserIdByEmail, insertUser } from '../src/accounts/users.repository.ts';
import { SessionsService } from '../src/auth/sessions.service.ts';
import { Database } from '../src/db/database.ts';
import { emailSchema } from '../src/domain/accounts.ts';
import { languageSchema, timeZoneSchema } from '../src/domain/fields.ts';
import { Public } from '../src/http/route-decorators.ts';
import { DemoSeeder } from './demo/demo-seeder.ts';
import { RecordingMailer } from './recording-mailer.ts';

const loginSchema = z.object({
  email: emailSchema,
  displayName: z.string().default('Test user'),
  language: languageSchema.default('en'),
  timeZone: timeZoneSchema.default('Europe/London'),
});
const familySchema = z.object({ language: languageSchema.default('en') });

@Controller('dev')
export class DevController {
  constructor(
    private readonly database: Database,
    private readonly mailer: RecordingMailer,
    private readonly seeder: DemoSeeder,
    private readonly sessions: SessionsService,
  ) {}

  /** Signs in as any address without a code, creating the account if needed. */
  @Post('logins')
  @Public()
  async createLogin(@Body({ schema: loginSchema }) body: z.infer<typeof loginSchema>) {
    const { db } = this.database;
    const userId =
      (await findUserIdByEmail(db, body.email)) ??
      (await insertUser(db, { ...body, birthYear: 1985 })).id;
    return this.sessions.startSession(db, userId);
  }

  /** Seeds another copy of the demo family, so that browser tests share no data. */
  @Post('demo-families')
  @Public()
  async createDemoFamily(@Body({ schema: familySchema }) body: z.infer<typeof familySchema>) {
    const { spaceId, members, relativeIds } = await this.seeder.seedFamily(
      body.language,
      `${randomUUID().slice(0, 8)}.example`,
    );
    return {
      spaceId,
      relativeIds,
      members: Object.entries(members).map(([key, member]) => ({ key, ...member })),
    };
  }

  @Get('mail')
  @Public()
  listMail(@Query('to') address: string) {
    return this.mailer.listMailsTo(address);
  }
}
