import { Body, Controller, Post } from '@nestjs/common';
import { z } from 'zod';

import { idSchema } from '../src/domain/fields.ts';
import { INVITATION_LIFETIME_MS } from '../src/domain/invitations.ts';
import { DAY_MS } from '../src/domain/local-date.ts';
import { Public } from '../src/http/route-decorators.ts';
import { updateInvitation } from '../src/invitations/invitations.repository.ts';
import { SpaceWriter } from '../src/sync/space-writer.ts';

const backdatingSchema = z.object({ spaceId: idSchema, invitationId: idSchema, dayCount: z.int() });

@Controller('dev/invitations')
export class InvitationFixturesController {
  constructor(private readonly writer: SpaceWriter) {}

  /** Makes an invitation `dayCount` days old, since a browser test cannot move the server's clock. */
  @Post('backdating')
  @Public()
  async backdateInvitation(
    @Body({ schema: backdatingSchema }) body: z.infer<typeof backdatingSchema>,
  ) {
    const createdAt = new Date(Date.now() - body.dayCount * DAY_MS);
    const expiresAt = new Date(createdAt.getTime() + INVITATION_LIFETIME_MS);
    await this.writer.applySystemWrite(body.spaceId, (write) =>
      updateInvitation(write, body.invitationId, { createdAt, expiresAt }),
    );
  }
}
