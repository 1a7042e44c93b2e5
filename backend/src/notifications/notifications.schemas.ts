import { z } from 'zod';

import { idSchema, instantSchema } from '../domain/fields.ts';
import { versionSchema } from '../sync/write-schemas.ts';

export const NOTIFICATION_PAGE_SIZE = 100;
const MAX_REPORTED_SPACES = 500;

const storedNotificationSchema = z
  .object({
    id: z.string(),
    title: z.string(),
    body: z.string(),
    data: z.object({
      spaceId: z.string(),
      type: z.string(),
      id: z.string(),
      chatId: z.string().optional(),
      occurrenceDate: z.string().optional(),
    }),
    erasedId: z.string().nullable(),
  })
  .meta({ id: 'StoredNotification' });

export const notificationPageSchema = z.object({
  notifications: z.array(storedNotificationSchema),
  hasMore: z.boolean(),
});

export const acknowledgementSchema = z.object({
  ids: z.array(idSchema).max(NOTIFICATION_PAGE_SIZE),
});
export type Acknowledgement = z.infer<typeof acknowledgementSchema>;

export const deviceReportSchema = z
  .object({
    allowsNotifications: z.boolean(),
    coveredUntil: instantSchema,
    spaces: z
      .array(z.object({ spaceId: idSchema, version: versionSchema }))
      .max(MAX_REPORTED_SPACES),
  })
  .meta({ id: 'DeviceReport' });
export type DeviceReport = z.infer<typeof deviceReportSchema>;

export const notificationSettingsSchema = z
  .object({ isEmailFallbackEnabled: z.boolean() })
  .meta({ id: 'NotificationSettings' });
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;
