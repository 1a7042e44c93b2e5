import { Module } from '@nestjs/common';

import { NotificationCleanup } from './notification-cleanup.ts';
import { NotificationsController } from './notifications.controller.ts';

@Module({ controllers: [NotificationsController], providers: [NotificationCleanup] })
export class NotificationsModule {}
