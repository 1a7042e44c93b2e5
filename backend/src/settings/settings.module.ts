import { Module } from '@nestjs/common';

import { AuthModule } from '../auth/auth.module.ts';
import { MediaModule } from '../media/media.module.ts';
import { MembersModule } from '../members/members.module.ts';
import { AccountDataController } from './account-data.controller.ts';
import { AccountDeletionService } from './account-deletion.service.ts';
import { ExportService } from './export/export.service.ts';
import { ProfilePhotosController } from './profile-photos.controller.ts';
import { ProfilePhotosService } from './profile-photos.service.ts';

@Module({
  imports: [AuthModule, MediaModule, MembersModule],
  controllers: [AccountDataController, ProfilePhotosController],
  providers: [AccountDeletionService, ExportService, ProfilePhotosService],
})
export class SettingsModule {}
