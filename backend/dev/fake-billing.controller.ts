import { Body, Controller, Post } from '@nestjs/common';
import { z } from 'zod';

import { DAY_MS } from '../src/domain/local-date.ts';
import { PLAN_NAMES } from '../src/domain/plans.ts';
import { ApiError } from '../src/errors/api-error.ts';
import { CurrentMember, type MemberContext } from '../src/http/request-context.ts';
import { ReturnsNoContent } from '../src/http/route-decorators.ts';
import { SpacePlansService } from '../src/members/space-plans.service.ts';
import { assertPermitted } from '../src/spaces/permissions.ts';

const PLAN_DURATION_MS = 30 * DAY_MS;

const purchaseSchema = z.object({
  plan: z.enum(PLAN_NAMES),
  outcome: z.enum(['success', 'failure', 'lapse']),
});

/** Stands in for an app store's notification of a purchase. */
@Controller('dev/spaces/:spaceId/purchases')
export class FakeBillingController {
  constructor(private readonly plans: SpacePlansService) {}

  @Post()
  @ReturnsNoContent()
  async createPurchase(
    @CurrentMember() member: MemberContext,
    @Body({ schema: purchaseSchema }) { plan, outcome }: z.infer<typeof purchaseSchema>,
  ) {
    assertPermitted(member.role === 'creator', member);
    if (outcome === 'failure')
      throw new ApiError('INVALID_INPUT', 'outcome failure declines the purchase');
    const remainingMs = outcome === 'lapse' ? -DAY_MS : PLAN_DURATION_MS;
    await this.plans.setPlan(member.spaceId, plan, new Date(Date.now() + remainingMs));
  }
}
