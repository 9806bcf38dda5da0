import { CALENDAR_JOB, SYNC_EVERY } from '@/backend/calendar/jobs';
import { connectCalendar } from '@/backend/calendar/sync';
import { readDebrief } from '@/backend/debriefs/read';
import { saveDebrief } from '@/backend/debriefs/save';
import { scheduleJob } from '@/backend/jobs/store';
import type { UserScope } from '@/backend/records/user-scope';

import type { Ports } from '../../addresses';
import { calendarLogin } from '../../servers/calendar/login';

const accounts: Record<string, string> = {
  'Audit scoping':
    'The audit covers the two trading subsidiaries this year. Fieldwork takes three weeks. Priya is now head of assurance. Priya prefers a call to a long mail.',
  'Offsite planning':
    'We settled on Lisbon for the offsite, with twenty people. The budget must hold a ten per cent reserve. Amira has moved to Geneva. Amira prefers figures on one page. I prefer meetings before noon.',
};

export async function addSample(user: UserScope, ports: Ports): Promise<void> {
  await connectCalendar(user, calendarLogin(ports));
  await scheduleJob(user, CALENDAR_JOB, user.server.now() + SYNC_EVERY);
  for (const { id, title, endAt } of await user.list('meetings')) {
    const text = accounts[title];
    if (!text) continue;
    await user.put('debriefs', id, { meetingId: id, text, writtenAt: endAt });
    await saveDebrief(user, id, await readDebrief(user, id, []));
  }
}
