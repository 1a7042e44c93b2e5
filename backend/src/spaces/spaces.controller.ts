import { Body, Controller, Post } from '@nestjs/common';

import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { Returns } from '../http/route-decorators.ts';
import { spaceRecordSchema } from './spaces.records.ts';
import { newSpaceSchema, type NewSpace } from './spaces.schemas.ts';
import { SpacesService } from './spaces.service.ts';

@Controller('spaces')
export class SpacesController {
  constructor(private readonly spaces: SpacesService) {}

  @Post()
  @Returns(spaceRecordSchema)
  createSpace(@CurrentUser() user: UserContext, @Body({ schema: newSpaceSchema }) body: NewSpace) {
    return this.spaces.createSpace(user.userId, body);
  }
}
