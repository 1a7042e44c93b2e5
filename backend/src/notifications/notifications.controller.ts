import { Body, Controller, Get, Post, Put } from '@nestjs/common';

import { Database } from '../db/database.ts';
import { CurrentUser, type UserContext } from '../http/request-context.ts';
import { Returns, ReturnsNoContent } from '../http/route-decorators.ts';
import {
  getNotificationSettings,
  saveDeviceReport,
  saveNotificationSettings,
} from './devices.repository.ts';
import { acknowledgeNotifications, listPendingNotifications } from './notifications.repository.ts';
import {
  acknowledgementSchema,
  deviceReportSchema,
  NOTIFICATION_PAGE_SIZE,
  notificationPageSchema,
  notificationSettingsSchema,
  type Acknowledgement,
  type DeviceReport,
  type NotificationSettings,
} from './notifications.schemas.ts';

@Controller('notifications')
export class NotificationsController {
  constructor(private readonly database: Database) {}

  /** The notifications that this device has not acknowledged. */
  @Get()
  @Returns(notificationPageSchema)
  async listNotifications(@CurrentUser() user: UserContext) {
    const rows = await listPendingNotifications(this.database.db, user, NOTIFICATION_PAGE_SIZE);
    return { notifications: rows, hasMore: rows.length === NOTIFICATION_PAGE_SIZE };
  }

  @Post('acknowledgements')
  @ReturnsNoContent()
  acknowledgeNotifications(
    @CurrentUser() user: UserContext,
    @Body({ schema: acknowledgementSchema }) body: Acknowledgement,
  ) {
    return acknowledgeNotifications(this.database.db, user, body.ids);
  }

  @Put('device-report')
  @ReturnsNoContent()
  reportDevice(
    @CurrentUser() user: UserContext,
    @Body({ schema: deviceReportSchema }) body: DeviceReport,
  ) {
    return saveDeviceReport(this.database.db, user, body);
  }

  @Get('settings')
  @Returns(notificationSettingsSchema)
  getNotificationSettings(@CurrentUser() user: UserContext) {
    return getNotificationSettings(this.database.db, user.userId);
  }

  @Put('settings')
  @ReturnsNoContent()
  updateNotificationSettings(
    @CurrentUser() user: UserContext,
    @Body({ schema: notificationSettingsSchema }) body: NotificationSettings,
  ) {
    return saveNotificationSettings(this.database.db, user.userId, body);
  }
}
