import { Body, Controller, Get, Post, Query, Res } from '@nestjs/common';
import { ApiOkResponse, ApiProduces } from '@nestjs/swagger';
import type { FastifyReply } from 'fastify';

import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { BINARY_SCHEMA, Returns, ReturnsNoContent } from '../http/route-decorators.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { ExportService } from './export/export.service.ts';
import {
  accountDeletionSchema,
  deletionPreviewSchema,
  exportQuerySchema,
  exportSummarySchema,
  type AccountDeletion,
  type ExportQuery,
} from './settings.schemas.ts';

@Controller('account')
export class AccountDataController {
  constructor(
    private readonly deletion: AccountDeletionService,
    private readonly exporter: ExportService,
  ) {}

  @Get('export/summary')
  @Returns(exportSummarySchema)
  getExportSummary(
    @CurrentUser() user: UserContext,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
  ) {
    return this.exporter.getSummary(user.userId, query.scope);
  }

  @Get('export')
  @ApiProduces('application/zip')
  @ApiOkResponse({ schema: BINARY_SCHEMA })
  async downloadExport(
    @CurrentUser() user: UserContext,
    @Query({ schema: exportQuerySchema }) query: ExportQuery,
    @Res() reply: FastifyReply,
  ) {
    const archive = await this.exporter.createArchive(user.userId, query.scope);
    return reply
      .headers({
        'cache-control': 'no-store',
        'content-disposition': 'attachment; filename="kinyard.zip"',
        'content-type': 'application/zip',
      })
      .send(archive);
  }

  @Get('deletion')
  @Returns(deletionPreviewSchema)
  getDeletionPreview(@CurrentUser() user: UserContext) {
    return this.deletion.getPreview(user.userId);
  }

  @Post('deletion')
  @ReturnsNoContent()
  deleteAccount(
    @CurrentUser() user: UserContext,
    @Body({ schema: accountDeletionSchema }) body: AccountDeletion,
  ) {
    return this.deletion.deleteAccount(user.userId, body);
  }
}
