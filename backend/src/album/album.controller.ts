import { Body, Delete, Get, Patch, Post } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { CurrentMember, type MemberContext } from '../http/request-context.ts';
import { IdParam, Returns, SpaceController, WriteRoute } from '../http/route-decorators.ts';
import { listLargeFiles } from './album.repository.ts';
import {
  albumItemEditSchema,
  largeFilesSchema,
  newAlbumItemSchema,
  type AlbumItemEdit,
  type NewAlbumItem,
} from './album.schemas.ts';
import { AlbumService } from './album.service.ts';

@SpaceController('album')
export class AlbumController {
  constructor(
    private readonly album: AlbumService,
    private readonly database: Database,
  ) {}

  @Post('items')
  @WriteRoute()
  addAlbumItem(
    @CurrentMember() member: MemberContext,
    @Body({ schema: newAlbumItemSchema }) body: NewAlbumItem,
  ) {
    return this.album.addItem(member, body);
  }

  @Patch('items/:itemId')
  @WriteRoute()
  editAlbumItem(
    @CurrentMember() member: MemberContext,
    @IdParam('itemId') itemId: string,
    @Body({ schema: albumItemEditSchema }) body: AlbumItemEdit,
  ) {
    return this.album.editItem(member, itemId, body);
  }

  @Delete('items/:itemId')
  @WriteRoute()
  deleteAlbumItem(@CurrentMember() member: MemberContext, @IdParam('itemId') itemId: string) {
    return this.album.deleteItem(member, itemId);
  }

  @Post('deleted-items/:itemId/restore')
  @WriteRoute()
  restoreAlbumItem(@CurrentMember() member: MemberContext, @IdParam('itemId') itemId: string) {
    return this.album.restoreItem(member, itemId);
  }

  @Delete('deleted-items/:itemId')
  @WriteRoute()
  eraseAlbumItem(@CurrentMember() member: MemberContext, @IdParam('itemId') itemId: string) {
    return this.album.eraseItem(member, itemId);
  }

  @Get('large-files')
  @Returns(largeFilesSchema)
  async listLargeFiles(@CurrentMember() member: MemberContext) {
    return { files: await listLargeFiles(this.database.db, member) };
  }
}
