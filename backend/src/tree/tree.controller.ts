import { Body, Patch, Post, Put } from '@nestjs/common';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { PeopleService } from './people.service.ts';
import {
  customTermInputSchema,
  newRelativeSchema,
  personEditSchema,
  treeEditRequestSchema,
  type CustomTermInput,
  type NewRelative,
  type PersonEdit,
  type TreeEditRequest,
} from './tree.schemas.ts';

@SpaceController()
export class TreeController {
  constructor(private readonly people: PeopleService) {}

  @Post('people')
  @WriteRoute()
  addRelative(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newRelativeSchema }) body: NewRelative,
  ) {
    return this.people.addRelative(member, body);
  }

  @Patch('people/:personId')
  @WriteRoute()
  editPerson(
    @CurrentMember() member: MemberContext,
    @IdParam('personId') personId: string,
    @Body({ schema: personEditSchema }) body: PersonEdit,
  ) {
    return this.people.editPerson(member, personId, body);
  }

  @Put('people/:personId/custom-term')
  @WriteRoute()
  setCustomTerm(
    @CurrentMember() member: MemberContext,
    @IdParam('personId') personId: string,
    @Body({ schema: customTermInputSchema }) body: CustomTermInput,
  ) {
    return this.people.setCustomTerm(member, personId, body.term);
  }

  @Post('tree-edits')
  @WriteRoute()
  editTree(
    @CurrentMember() member: MemberContext,
    @Body({ schema: treeEditRequestSchema }) body: TreeEditRequest,
  ) {
    return this.people.editTree(member, body);
  }
}
