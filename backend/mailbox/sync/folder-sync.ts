import type { ImapFlow, MailboxObject } from 'imapflow';

import { DAY } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { handled, HEADER_WINDOW_MS, TEXT_WINDOW_MS, type Triage } from '@/domain/mail/triage';
import type { SyncedMessage } from '@/types/message';

import type { UserScope } from '../../records/user-scope';
import { searchUids } from '../imap';
import { messageRecord, type Folder, type Recipient } from '../message-record';
import { storeMessages } from '../store-messages';
import { caughtUp, gapsUpTo, type FolderCursor } from './cursor';
import { fetchMail } from './fetch-mail';

const MAILS_PER_PAGE = 400;
const TEXTS_PER_PAGE = 100;
const MOST_WATCHED = 400;

export interface OpenMailbox extends Recipient {
  user: UserScope;
  imap: ImapFlow;
  /** The IMAP server's name. */
  host: string;
}

function numberingOf({ host }: OpenMailbox, { path, uidValidity }: MailboxObject): string {
  return `${host} ${path} ${uidValidity}`;
}

/** Not every server announces it. */
async function nextUidOf(imap: ImapFlow, { uidNext, exists }: MailboxObject): Promise<number> {
  if (uidNext) return uidNext;
  const last = exists > 0 && (await imap.fetchOne('*', { uid: true }));
  return last ? last.uid + 1 : 1;
}

/** One folder's way from its stored cursor to the present, a page at a time and newest first. */
export class FolderSync {
  /** Ascending. */
  private pending: number[] = [];
  private recent = new Set<number>();

  private constructor(
    private readonly mailbox: OpenMailbox,
    readonly folder: Folder,
    private readonly path: string,
    public cursor: FolderCursor,
  ) {}

  static async begin(
    mailbox: OpenMailbox,
    folder: Folder,
    path: string,
    stored: FolderCursor | undefined,
  ): Promise<FolderSync> {
    const opened = await mailbox.imap.mailboxOpen(path, { readOnly: true });
    const cursor = caughtUp(
      stored,
      numberingOf(mailbox, opened),
      await nextUidOf(mailbox.imap, opened),
    );
    const sync = new FolderSync(mailbox, folder, path, cursor);
    await sync.noticeHandledElsewhere();
    await sync.findPending();
    return sync;
  }

  get left(): number {
    return this.pending.length;
  }

  /** Fetches and stores the next page, and moves the cursor, which the caller then saves. */
  async nextPage(): Promise<SyncedMessage[]> {
    const { mailbox, folder } = this;
    const { imap, user } = mailbox;
    const opened = await imap.mailboxOpen(this.path, { readOnly: true });
    if (numberingOf(mailbox, opened) !== this.cursor.numbering)
      throw new AppError('accounts.errors.busy');

    const now = user.server.now();
    const { recent, older } = this.takePage();
    const fetched = [
      ...(await fetchMail(imap, recent, { withText: true, now })),
      ...(await fetchMail(imap, older, { withText: false, now })),
    ].map(({ uid, ...mail }) => ({
      uid,
      record: messageRecord({ ...mail, folder }, mailbox, now),
    }));
    const stored = await storeMessages(
      user,
      mailbox.accountId,
      fetched.map(({ record }) => record),
    );

    const open = new Set(stored.filter(({ state }) => state !== 'handled').map(({ id }) => id));
    const watched = { ...this.cursor.watched };
    for (const { uid, record } of fetched) {
      if (record.state !== 'handled' && open.has(record.id)) watched[uid] = record.id;
    }
    this.advance(recent.length + older.length, Object.entries(watched).slice(-MOST_WATCHED));
    return stored;
  }

  private async findPending(): Promise<void> {
    if (this.cursor.gaps.length === 0) return;
    const { imap, user } = this.mailbox;
    const uid = this.cursor.gaps.map(({ from, to }) => `${from}:${to}`).join();
    // A day more, because servers compare dates in their own time zone.
    const within = (windowMs: number): Promise<number[]> =>
      searchUids(imap, {
        uid,
        deleted: false,
        since: new Date(user.server.now() - windowMs - DAY),
      });
    this.pending = (await within(HEADER_WINDOW_MS)).sort((one, other) => one - other);
    this.recent = new Set(await within(TEXT_WINDOW_MS));
    this.advance(0, Object.entries(this.cursor.watched));
  }

  private takePage(): { recent: number[]; older: number[] } {
    const page = { recent: [] as number[], older: [] as number[] };
    while (
      page.recent.length < TEXTS_PER_PAGE &&
      page.recent.length + page.older.length < MAILS_PER_PAGE
    ) {
      const uid = this.pending.pop();
      if (uid === undefined) break;
      page[this.recent.has(uid) ? 'recent' : 'older'].push(uid);
    }
    return page;
  }

  private advance(fetched: number, watched: [string, string][]): void {
    this.cursor = {
      ...this.cursor,
      gaps: gapsUpTo(this.cursor.gaps, this.pending.at(-1) ?? 0),
      fetched: this.cursor.fetched + fetched,
      watched: Object.fromEntries(watched),
    };
  }

  /** Clears what the user has answered, archived or deleted in another mail program. */
  private async noticeHandledElsewhere(): Promise<void> {
    const { imap, user } = this.mailbox;
    const watched = { ...this.cursor.watched };
    const uids = Object.keys(watched).map(Number);
    if (uids.length === 0) return;
    const present = new Set(await searchUids(imap, { uid: uids.join(), deleted: false }));
    const answered = new Set(await searchUids(imap, { uid: uids.join(), answered: true }));

    const cleared = new Map<string, Triage>();
    for (const [uid, id] of Object.entries(watched)) {
      const isAnswered = answered.has(Number(uid));
      if (present.has(Number(uid)) && !isAnswered) continue;
      cleared.set(id, handled(isAnswered ? 'replied' : 'filed'));
      delete watched[uid];
    }
    if (cleared.size === 0) return;
    await user.transact(async (transaction) => {
      for (const { id, state } of await transaction.getMany('messages', cleared.keys())) {
        if (state !== 'handled') transaction.update('messages', id, { ...cleared.get(id) });
      }
    });
    this.cursor = { ...this.cursor, watched };
  }
}
