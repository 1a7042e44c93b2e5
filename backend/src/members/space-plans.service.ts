import { Injectable } from '@nestjs/common';

import { insertSystemAuditEntry } from '../audit/audit.repository.ts';
import type { PlanName } from '../domain/plans.ts';
import { SpaceWriter } from '../sync/space-writer.ts';

/** No production route calls this service, so no client can grant itself a plan. */
@Injectable()
export class SpacePlansService {
  constructor(private readonly writer: SpaceWriter) {}

  /** A null `planExpiresAt` never lapses. A smaller plan removes nobody and nothing. */
  setPlan(spaceId: string, plan: PlanName, planExpiresAt: Date | null): Promise<void> {
    return this.writer.applySystemWrite(spaceId, async (write) => {
      await write.updateSpace({ plan, planExpiresAt });
      await insertSystemAuditEntry(write, { action: 'planChanged', details: { plan } });
    });
  }
}
