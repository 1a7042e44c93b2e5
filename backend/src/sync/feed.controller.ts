import { Get, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { SpaceController } from '../http/route-decorators.ts';
import {
  changesPageSchema,
  changesQuerySchema,
  snapshotPageSchema,
  snapshotQuerySchema,
  type ChangesQuery,
  type SnapshotQuery,
} from './feed.schemas.ts';
import { FeedService } from './feed.service.ts';

/** Records are validated when they are published, so these responses are not serialized again. */
@SpaceController()
export class FeedController {
  constructor(private readonly feed: FeedService) {}

  @Get('changes')
  @ApiOkResponse({ standardSchema: changesPageSchema })
  listChanges(
    @CurrentMember() member: MemberContext,
    @Query({ schema: changesQuerySchema }) query: ChangesQuery,
  ) {
    return this.feed.listChanges(member, query.cursor);
  }

  @Get('snapshot')
  @ApiOkResponse({ standardSchema: snapshotPageSchema })
  listSnapshot(
    @CurrentMember() member: MemberContext,
    @Query({ schema: snapshotQuerySchema }) query: SnapshotQuery,
  ) {
    return this.feed.listSnapshot(member, query);
  }
}
