import { z } from 'zod';

/** Calendars are always fetched over TLS: a link is as secret as a password. */
function secureAddress(typed: string): string {
  const address = typed.replace(/^<|>$/g, '').replace(/^(webcals?|caldavs?|http):/i, 'https:');
  return address.includes('://') ? address : `https://${address}`;
}

/** What the connect form sends. The messages are text keys. */
export const calendarLoginSchema = z
  .object({
    kind: z.enum(['link', 'caldav']),
    url: z
      .string()
      .trim()
      .max(2_000, 'calendar.errors.address')
      .overwrite(secureAddress)
      .regex(/^https:\/\/[^\s/@]+(\/.*)?$/i, 'calendar.errors.address'),
    username: z.string().trim().max(254),
    password: z.string().max(1_000),
  })
  .refine(({ kind, username }) => kind === 'link' || username !== '', {
    path: ['username'],
    error: 'calendar.errors.username',
  })
  .refine(({ kind, password }) => kind === 'link' || password !== '', {
    path: ['password'],
    error: 'calendar.errors.password',
  });
export type CalendarLogin = z.infer<typeof calendarLoginSchema>;
