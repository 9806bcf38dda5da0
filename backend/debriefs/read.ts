import { AppError } from '@/domain/app-error';
import type { Findings } from '@/types/debrief';

import { askModel } from '../model/client';
import type { UserScope } from '../records/user-scope';
import { checkedFindings } from './findings';
import { debriefTask, type DebriefData } from './task';

/** Has the model sort an account, and stores nothing. `namedIds` are other contacts whom it mentions. */
export async function readDebrief(
  user: UserScope,
  debriefId: string,
  namedIds: string[],
): Promise<Findings> {
  const { text, meetingId, contactIds, writtenAt } = await user.require('debriefs', debriefId);
  if (text.trim() === '') throw new AppError('debrief.errors.empty');
  const meeting = meetingId ? await user.get('meetings', meetingId) : null;
  const attendeeIds = [...contactIds, ...(meeting?.attendeeContactIds ?? [])];
  const contacts = await user.getMany('contacts', [...attendeeIds, ...namedIds]);
  const data: DebriefData = {
    locale: user.profile.locale,
    account: text,
    meetingTitle: meeting?.title ?? '',
    contacts: contacts.map(({ id, name }) => ({
      id,
      name,
      attended: attendeeIds.includes(id),
    })),
  };
  const answer = await askModel(user, debriefTask(data));
  return checkedFindings(answer, data, writtenAt, user.profile.timezone);
}
