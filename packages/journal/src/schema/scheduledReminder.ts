import * as v from 'valibot';
import { ALERT_KINDS } from './constants';
import { idSchema, createInstantSchema } from './fields';

export const scheduledReminderSchema = v.object({
  projectId: idSchema,
  notificationId: v.string(),
  fireAt: createInstantSchema('Time'),
  kind: v.optional(v.picklist(ALERT_KINDS)),
});

export type ScheduledReminder = v.InferOutput<typeof scheduledReminderSchema>;
