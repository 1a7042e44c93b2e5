import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { SpacesModule } from '../spaces/spaces.module.ts';
import { TreeModule } from '../tree/tree.module.ts';
import { AdmissionService } from './admission.service.ts';
import { InvitationCleanup } from './invitation-cleanup.ts';
import { InvitationNotifier } from './invitation-notifier.ts';
import { InvitationsController } from './invitations.controller.ts';
import { InvitationsService } from './invitations.service.ts';
import { JoinsController } from './joins.controller.ts';
import { JoinsService } from './joins.service.ts';
import { LandingController } from './landing/landing.controller.ts';

@Module({
  imports: [MediaModule, SpacesModule, TreeModule],
  controllers: [InvitationsController, JoinsController, LandingController],
  providers: [
    AdmissionService,
    InvitationCleanup,
    InvitationNotifier,
    InvitationsService,
    JoinsService,
  ],
  exports: [JoinsService],
})
export class InvitationsModule {}
