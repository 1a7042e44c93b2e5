import { Body, Get, Post, Query } from '@nestjs/common';
import { ApiOkResponse } from '@nestjs/swagger';

import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { Returns, SpaceController } from '../http/route-decorators.ts';
import {
  changesPageSchema,
  changesQuerySchema,
  recordKeysSchema,
  snapshotPageSchema,
  snapshotQuerySchema,
  type ChangesQuery,
  type RecordKeys,
  type SnapshotQuery,
} from './feed.schemas.ts';
import { FeedService } from './feed.service.ts';

/** Records are validated when they are published, so their pages are not serialized again. */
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

  @Post('lost-records')
  @Returns(recordKeysSchema)
  listLostRecords(
    @CurrentMember() member: MemberContext,
    @Body({ schema: recordKeysSchema }) body: RecordKeys,
  ) {
    return this.feed.listLostRecords(member, body);
  }
}
