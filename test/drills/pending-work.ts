import { expect } from 'vitest';

import { disconnectAccount } from '@/backend/accounts/disconnect';
import { approveDraft } from '@/backend/drafts/decide';
import { sendDraft } from '@/backend/drafts/send';
import { claimFiling } from '@/backend/mailbox/sent-folder';
import { beginDeletion } from '@/backend/privacy/deletion';
import { searchMemory } from '@/backend/search/search';
import { DAY, HOUR } from '@/constants/time';

import { ADDRESS, rawMail } from '../support/mailbox';
import { allDocuments } from '../support/whole-database';
import { asWorker } from './worker';
import { meetingWithAmira, START } from './world';

const valuesOf = async (user, collection, field) =>
  (await user.list(collection)).map((record) => record[field]).sort();

const item = (guid, title) => ({ guid, title, summary: 'On energy.', publishedAt: START - HOUR });

const overdue = (user, id, direction) =>
  user.put('commitments', id, {
    direction,
    contactId: 'amira',
    text: `Send the ${id}`,
    dueAt: START - DAY,
    createdAt: 0,
  });

async function linkBusyMailbox({ api, mailbox }) {
  const at = START - DAY;
  mailbox.receive({ at, from: 'amira@example.org', text: "I'll send the figures on Friday." });
  mailbox.receive({ at, text: 'Can you confirm?', 'message-id': '<ask@example.org>' });
  mailbox.addSent({ at: at + HOUR, text: 'Yes.', 'in-reply-to': '<ask@example.org>' });
  return (await api.mailbox.link(mailbox.login)).accountId;
}

const brief =
  (type) =>
  async ({ user, api, site }) => {
    const url = site.publish('News', [item('a', 'Grid operators agree on a winter plan')]);
    await api.feeds.add({ sourceType: 'rss', url, keywords: [] });
    await overdue(user, 'budget', 'owed');
    return async (after) => {
      expect(await after.list('briefs')).toMatchObject([{ type, status: 'ready' }]);
      expect(await valuesOf(after, 'alerts', 'kind')).toContain('brief');
    };
  };

/**
 * By job kind: gives a user who knows Amira work for that job, and returns the check that it was
 * done. A check also undoes what the job changed outside the database, for the next run.
 */
export const pendingWork = {
  morningBrief: brief('morning'),
  eveningBrief: brief('evening'),

  async alerts({ user }) {
    await overdue(user, 'deck', 'owe');
    return async (after) =>
      expect(await valuesOf(after, 'alerts', 'kind')).toEqual(['action', 'drift']);
  },

  async automaticChases({ user }) {
    for (const id of ['budget', 'contract', 'deck', 'minutes']) await overdue(user, id, 'owed');
    return async (after) =>
      expect(await valuesOf(after, 'drafts', 'status')).toEqual(Array(3).fill('pending'));
  },

  async unfinishedSends({ user, api, catcher }) {
    await overdue(user, 'budget', 'owed');
    const source = { collection: 'commitments', id: 'budget' };
    const id = await api.drafts.prepare({ reason: 'chase', source });
    await approveDraft(user, id, await user.require('drafts', id));
    await asWorker(() => sendDraft(user, id), 1);
    await user.update('drafts', id, { decidedAt: START - HOUR });
    return async (after) => {
      expect(await valuesOf(after, 'drafts', 'error')).toEqual(['drafts.errors.maybeSent']);
      expect(catcher.caught).toHaveLength(1);
    };
  },

  async feeds({ user, api, site }) {
    const url = site.publish('News', [item('a', 'Ministers meet in Oslo')]);
    await api.feeds.add({ sourceType: 'rss', url, keywords: ['energy'] });
    await api.scenarios.run({ id: 'cold', premise: 'Frost', horizon: 'week', factors: ['Gas'] });
    await user.update('scenarios', 'cold', { watches: [{ sign: 'Costs', keywords: ['prices'] }] });
    site.publish('News', [item('a', 'Energy ministers meet'), item('b', 'Energy prices fall')]);
    return async (after) => {
      const titles = ['Energy ministers meet', 'Energy prices fall'];
      expect(await valuesOf(after, 'signals', 'title')).toEqual(titles);
      expect(await valuesOf(after, 'alerts', 'title')).toEqual(titles);
      expect((await after.require('scenarios', 'cold')).evidence).toHaveLength(1);
    };
  },

  async mailSync({ user, api, mailbox }) {
    const accountId = await linkBusyMailbox({ api, mailbox });
    const [headerId, sentAt] = ['<unfiled@example.com>', START - HOUR];
    const sent = { from: ADDRESS, to: 'marc@example.org', at: sentAt, 'message-id': headerId };
    await claimFiling(user, { accountId, headerId, sentAt, raw: Buffer.from(rawMail(sent)) });
    const [claim] = await user.privateCollection('unfiledMail').listDocuments();
    await claim.update({ claimedUntil: START });
    return async (after) => {
      expect(await after.list('messages')).toHaveLength(4);
      expect(await valuesOf(after, 'suggestions', 'contactId')).toEqual(['amira']);
      expect(await after.list('contactProposals')).toHaveLength(2);
      const [, ...filed] = mailbox.folders.listMessages('Sent');
      expect(filed).toHaveLength(1);
      mailbox.folders.expungeMessages('Sent', [filed[0].uid]);
    };
  },

  async clearDisconnected({ user, api, mailbox }) {
    const accountId = await linkBusyMailbox({ api, mailbox });
    await api.mailbox.sync();
    await asWorker(() => disconnectAccount(user, accountId), 1);
    expect(await user.list('messages')).toHaveLength(3);
    return async (after) =>
      expect([...(await after.list('messages')), ...(await after.list('suggestions'))]).toEqual([]);
  },

  async syncCalendars({ api, calendar, runDueJobs }) {
    await calendar.put('lunch', meetingWithAmira('Lunch', START + 7 * HOUR));
    await api.calendar.connect({ login: calendar.login });
    await runDueJobs();
    await calendar.put('lunch');
    await calendar.put('review', meetingWithAmira('Review', START + 9 * HOUR));
    return async (after) =>
      expect(await after.list('meetings')).toMatchObject([
        { title: 'Review', attendeeContactIds: ['amira'], cueCard: { error: null } },
      ]);
  },

  async prepareMeetings({ user }) {
    await overdue(user, 'budget', 'owed');
    for (const [title, startAt] of Object.entries({ past: START - DAY, next: START + 9 * HOUR })) {
      const meeting = { title, startAt, endAt: startAt + HOUR, attendeeContactIds: ['amira'] };
      await user.put('meetings', title, meeting);
    }
    return async (after) => {
      expect(await valuesOf(after, 'contacts', 'lastInteractionAt')).toEqual([START - DAY]);
      expect((await after.require('meetings', 'next')).cueCard.lines).not.toEqual([]);
    };
  },

  async searchIndex({ user }) {
    // More words than the index keeps in its one changing document, so that it writes pages.
    await user.writeEach([...Array(12).keys()], (transaction, note) => {
      const body = Array.from({ length: 3_000 }, (_, word) => `w${note}x${word}z`).join(' ');
      transaction.put('notes', `n${note}`, { kind: 'memo', title: '', body, updatedAt: 0 });
    });
    return async (after) => {
      expect(await after.privateCollection('searchPages').listDocuments()).not.toEqual([]);
      expect(await searchMemory(after, 'w7x1234z')).toMatchObject([{ id: 'n7' }]);
    };
  },

  async deletion({ user, api, mailbox, server }) {
    const account = { uid: user.uid, email: user.profile.email };
    await linkBusyMailbox({ api, mailbox });
    await api.signIn.requestCode({ email: account.email, locale: 'en', purpose: 'signIn' });
    await beginDeletion(server, user.uid);
    return async (after) => {
      const left = Object.keys(await allDocuments(after.server.db));
      // The one code document counts the mails that the caller's network address asked for.
      expect(left.map((path) => path.split('/')[0])).toEqual(['deletions', 'signInCodes']);
      await expect(server.auth.createUser(account)).resolves.toMatchObject(account);
    };
  },
};
