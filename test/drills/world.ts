import { startCalendarHost } from '@/dev/servers/calendar';
import { startMailCatcher } from '@/dev/servers/mail-catcher';
import { startModel } from '@/dev/servers/model';

import { eventOf } from '../support/calendar';
import { startMailbox } from '../support/mailbox';
import { startNewsSite } from '../support/news-site';
import { startToneSpeech } from '../support/speech';

/** A Wednesday, before the morning brief. */
export const START = Date.parse('2027-03-10T05:00:00+01:00');

/** One of each outside server, until the test ends. */
export async function startOutsideServers(atEnd) {
  const [catcher, mailbox, calendar, site, model, speech] = await Promise.all([
    startMailCatcher(),
    startMailbox(),
    startCalendarHost(),
    startNewsSite(),
    startModel(),
    startToneSpeech(atEnd),
  ]);
  for (const { stop } of [catcher, mailbox, calendar, site, model]) atEnd(stop);
  return { catcher, mailbox, calendar, site, model, speech };
}

export function meetingWithAmira(title: string, startAt: number) {
  const start = new Date(startAt).toISOString().replace(/[-:]|\.\d+/g, '');
  return eventOf(title, `DTSTART:${start}`, 'ATTENDEE:mailto:amira@example.org');
}
