import { Controller, Get } from '@nestjs/common';
import { z } from 'zod';

import { Database } from '../db/database.ts';
import { Public, Returns } from '../http/route-decorators.ts';

@Controller('health')
export class HealthController {
  constructor(private readonly database: Database) {}

  @Get()
  @Public()
  @Returns(z.object({ status: z.literal('ok') }))
  async getHealth() {
    await this.database.pool.query('select 1');
    return { status: 'ok' };
  }
}
