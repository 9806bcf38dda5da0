import { AppError } from '@/domain/app-error';
import { localDateOf } from '@/domain/local-time';
import { meetingDate } from '@/domain/meetings';
import type { CueCard, CueLine } from '@/types/cue-card';

import { inTurn } from '../in-turn';
import { derivedId } from '../keys';
import { askModel } from '../model/client';
import { isWithheld } from '../model/private-mail';
import type { UserScope } from '../records/user-scope';
import { backgroundOf } from './background';
import { recordLines, shortened } from './cue-lines';
import { cueCardTask, MOST_POINTS, type CueCardData } from './cue-task';

/** A point that cites no record is dropped. When the model fails, the card says why and stands without. */
async function talkingPoints(
  user: UserScope,
  data: CueCardData,
  cited: CueLine[],
): Promise<Pick<CueCard, 'lines' | 'error'>> {
  if (cited.length === 0) return { lines: [], error: null };
  try {
    const { points } = await askModel(user, cueCardTask(data));
    const lines = points.flatMap(({ text, ref }): CueLine[] => {
      const line = cited[ref - 1];
      return line && text.trim() ? [{ ...line, section: 'points', text: shortened(text) }] : [];
    });
    return { lines: lines.slice(0, MOST_POINTS), error: null };
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return { lines: [], error: error.code };
  }
}

/** The meeting's card. It is made again only if what it rests on has changed, or the model had failed. */
export function refreshCueCard(user: UserScope, meetingId: string): Promise<CueCard> {
  return inTurn(`${user.uid}/cueCard/${meetingId}`, async () => {
    const { locale, timezone } = user.profile;
    const meeting = await user.require('meetings', meetingId);
    const background = await backgroundOf(user, meeting);
    const lines = recordLines(background, user.t);
    const withheld = await Promise.all(lines.map(({ source }) => isWithheld(user, source)));
    const cited = lines.filter((_, index) => !withheld[index]);
    const data: CueCardData = {
      locale,
      meeting: { title: meeting.title, date: meetingDate(meeting, timezone) },
      people: background.contacts.map(({ name, company }) => ({ name, company })),
      records: cited.map(({ section, text, at }, index) => ({
        ref: index + 1,
        kind: section,
        text,
        date: at === null ? null : localDateOf(at, timezone),
      })),
    };
    const basis = derivedId(JSON.stringify([data, lines]));
    if (meeting.cueCard?.basis === basis && !meeting.cueCard.error) return meeting.cueCard;

    const { lines: points, error } = await talkingPoints(user, data, cited);
    const cueCard = { lines: [...points, ...lines], basis, error, madeAt: user.server.now() };
    await user.update('meetings', meetingId, { cueCard });
    return cueCard;
  });
}
