import { Body, Delete, Post } from '@nestjs/common';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, Returns, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import {
  accountInvitationSchema,
  approvalSchema,
  invitationLinkSchema,
  placementSchema,
  type AccountInvitation,
  type Approval,
  type Placement,
} from './invitations.schemas.ts';
import { InvitationsService } from './invitations.service.ts';

@SpaceController('invitations')
export class InvitationsController {
  constructor(private readonly invitations: InvitationsService) {}

  @Post('links')
  @Returns(invitationLinkSchema)
  createInvitationLink(
    @CurrentMember() member: MemberContext,
    @Body({ schema: placementSchema }) body: Placement,
  ) {
    return this.invitations.createLink(member, body);
  }

  @Post('accounts')
  @WriteRoute()
  inviteAccount(
    @CurrentMember() member: MemberContext,
    @Body({ schema: accountInvitationSchema }) body: AccountInvitation,
  ) {
    return this.invitations.inviteAccount(member, body);
  }

  @Delete(':invitationId')
  @WriteRoute()
  revokeInvitation(
    @CurrentMember() member: MemberContext,
    @IdParam('invitationId') invitationId: string,
  ) {
    return this.invitations.revokeInvitation(member, invitationId);
  }

  @Post(':invitationId/approval')
  @WriteRoute()
  approveJoinRequest(
    @CurrentMember() member: MemberContext,
    @IdParam('invitationId') invitationId: string,
    @Body({ schema: approvalSchema }) body: Approval,
  ) {
    return this.invitations.approveRequest(member, invitationId, body);
  }

  @Post(':invitationId/rejection')
  @WriteRoute()
  rejectJoinRequest(
    @CurrentMember() member: MemberContext,
    @IdParam('invitationId') invitationId: string,
  ) {
    return this.invitations.rejectRequest(member, invitationId);
  }
}
