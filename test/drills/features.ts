import { randomUUID } from 'node:crypto';

import { HOUR } from '@/constants/time';
import { problemOf } from '@/domain/app-error';
import { replyIdOf } from '@/domain/chat/replies';

import { meetingWithAmira } from './world';

export const WORKS = 'works';

/** A sync works when its record has come. Otherwise its source says why not. */
async function synced(user, [collection, field, value], source) {
  const found = (await user.list(collection)).filter((record) => record[field] === value);
  return (await user.require(...source)).error ?? (found.length === 1 && WORKS);
}

const uses = {
  async signIn({ user, api, catcher }) {
    const before = catcher.caught.length;
    await api.signIn.requestCode({ email: user.profile.email, locale: 'en', purpose: 'signIn' });
    return catcher.caught.length > before && WORKS;
  },

  async sending({ user, api, mailbox }, about) {
    const before = mailbox.sent.length;
    const source = { collection: 'contacts', id: 'amira' };
    const id = await api.drafts.prepare({ reason: 'followup', source, about });
    await api.drafts.approve({ id, shown: await user.require('drafts', id) });
    const { error } = await user.require('drafts', id);
    return error ?? (mailbox.sent.length === before + 1 && WORKS);
  },

  async mail({ user, api, mailbox, mailboxId }, subject) {
    mailbox.receive({ subject, at: user.server.now(), text: "I'll send the figures on Friday." });
    await api.mailbox.sync();
    return synced(user, ['messages', 'subject', subject], ['accounts', mailboxId]);
  },

  async meetings({ user, api, calendar, calendarId }, title) {
    await calendar.put(title, meetingWithAmira(title, user.server.now() + HOUR));
    await api.calendar.sync();
    return synced(user, ['meetings', 'title', title], ['accounts', calendarId]);
  },

  async news({ user, api, site, feedId }, title) {
    site.publish(user.uid, [{ title }]);
    await api.feeds.sync({ id: feedId });
    return synced(user, ['signals', 'title', title], ['feeds', feedId]);
  },

  async chat({ user, api }, id) {
    const question = { id, conversationId: id, pillar: 'keeper', text: 'What do I owe?' };
    let text = '';
    for await (const piece of await api.chat.ask(question)) text += piece;
    return (await user.require('chatMessages', replyIdOf(id))).error ?? (text !== '' && WORKS);
  },

  async brief({ user, api }) {
    return (await user.require('briefs', await api.briefs.now())).status === 'ready' && WORKS;
  },
};

export const features = Object.keys(uses);

/** Uses a feature on something new. Gives `WORKS`, or the key of what the user is told. */
export function tryFeature(feature, person) {
  return uses[feature](person, randomUUID()).catch((error) => problemOf(error.cause).code);
}
