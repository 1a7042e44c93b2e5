import { Module } from '@nestjs/common';

import { MediaModule } from '../media/media.module.ts';
import { ReceiptsController } from './receipts.controller.ts';
import { ReceiptsService } from './receipts.service.ts';

@Module({ imports: [MediaModule], controllers: [ReceiptsController], providers: [ReceiptsService] })
export class ReceiptsModule {}
