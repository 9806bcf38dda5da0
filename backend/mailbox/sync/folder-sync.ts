import type { ImapFlow, MailboxObject } from 'imapflow';

import { DAY } from '@/constants/time';
import { AppError } from '@/domain/app-error';
import { HEADER_WINDOW_MS, TEXT_WINDOW_MS } from '@/domain/mail/triage';
import type { SyncedMessage } from '@/types/message';

import type { UserScope } from '../../records/user-scope';
import { searchUids } from '../imap';
import { messageRecord, type Folder, type Recipient } from '../message-record';
import { storeMessages } from '../store-messages';
import { caughtUp, gapsUpTo, uidSetOf, type FolderCursor } from './cursor';
import { fetchMail } from './fetch-mail';
import { clearHandledElsewhere } from './handled-elsewhere';

const MAILS_PER_PAGE = 400;
const TEXTS_PER_PAGE = 100;
/** Enough for a month of a busy inbox. */
const MOST_WATCHED = 3_000;

export interface OpenMailbox extends Recipient {
  user: UserScope;
  imap: ImapFlow;
  /** The IMAP server's name. */
  host: string;
}

interface Page {
  mails: { uid: number; record: SyncedMessage }[];
  highestUidLeft: number;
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
    const watched = await clearHandledElsewhere(mailbox.user, mailbox.imap, cursor.watched);
    const sync = new FolderSync(mailbox, folder, path, { ...cursor, watched });
    await sync.findPending();
    return sync;
  }

  get left(): number {
    return this.pending.length;
  }

  async fetchPage(): Promise<Page> {
    const { mailbox, folder } = this;
    const { imap, user } = mailbox;
    const opened = await imap.mailboxOpen(this.path, { readOnly: true });
    if (numberingOf(mailbox, opened) !== this.cursor.numbering)
      throw new AppError('accounts.errors.busy');

    const now = user.server.now();
    const { recent, older } = this.takePage();
    const mails = [
      ...(await fetchMail(imap, recent, { withText: true, now })),
      ...(await fetchMail(imap, older, { withText: false, now })),
    ].map(({ uid, ...mail }) => ({
      uid,
      record: messageRecord({ ...mail, folder }, mailbox, now),
    }));
    return { mails, highestUidLeft: this.pending.at(-1) ?? 0 };
  }

  /** Moves the cursor past the page. The caller saves it. */
  async storePage({ mails, highestUidLeft }: Page): Promise<SyncedMessage[]> {
    const { user, accountId } = this.mailbox;
    const stored = await storeMessages(
      user,
      accountId,
      mails.map(({ record }) => record),
    );

    const open = new Set(stored.filter(({ state }) => state !== 'handled').map(({ id }) => id));
    const watched = { ...this.cursor.watched };
    for (const { uid, record } of mails) {
      if (record.state !== 'handled' && open.has(record.id)) watched[uid] = record.id;
    }
    this.cursor = {
      ...this.cursor,
      gaps: gapsUpTo(this.cursor.gaps, highestUidLeft),
      fetched: this.cursor.fetched + mails.length,
      watched: Object.fromEntries(Object.entries(watched).slice(-MOST_WATCHED)),
    };
    return stored;
  }

  private async findPending(): Promise<void> {
    if (this.cursor.gaps.length === 0) return;
    const { imap, user } = this.mailbox;
    const uid = uidSetOf(this.cursor.gaps);
    // A day more, because servers compare dates in their own time zone.
    const within = (windowMs: number): Promise<number[]> =>
      searchUids(imap, {
        uid,
        deleted: false,
        since: new Date(user.server.now() - windowMs - DAY),
      });
    this.pending = (await within(HEADER_WINDOW_MS)).sort((one, other) => one - other);
    this.recent = new Set(await within(TEXT_WINDOW_MS));
    this.cursor = { ...this.cursor, gaps: gapsUpTo(this.cursor.gaps, this.pending.at(-1) ?? 0) };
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
}
