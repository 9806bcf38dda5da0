import { z } from 'zod';

import { emailAddress, instant, localDate, recordId, type Stored } from './common';
import { cueCardSchema } from './cue-card';
import { defineCollection } from './define-collection';

export const meetingSchema = z.object({
  title: z.string().max(500),
  startAt: instant,
  endAt: instant,
  /** Set for an all-day event, which stays on its date in every time zone. */
  allDayDate: localDate.nullable().default(null),
  location: z.string().max(500).default(''),
  attendeeContactIds: z.array(recordId).max(100).default([]),
  /** Everyone whom the calendar lists but the user, contact or not. */
  attendees: z.array(z.object({ name: z.string(), email: emailAddress })).default([]),
  /** Null for a meeting added by hand. */
  accountId: recordId.nullable().default(null),
  cueCard: cueCardSchema.nullable().default(null),
  /** The saved debrief, and the note that it made unless the user kept none. */
  debriefId: recordId.nullable().default(null),
  debriefNoteId: recordId.nullable().default(null),
  debriefSkipped: z.boolean().default(false),
});
export type Meeting = Stored<typeof meetingSchema>;

export const meetings = defineCollection({
  schema: meetingSchema,
  owner: {
    create: true,
    remove: true,
    fields: [
      'title',
      'startAt',
      'endAt',
      'allDayDate',
      'location',
      'attendeeContactIds',
      'debriefSkipped',
    ],
  },
  onDevice: { newest: 1_500, by: 'startAt' },
});
