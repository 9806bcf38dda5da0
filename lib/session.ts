import { createStore } from 'zustand/vanilla';

import type { Connection } from './connection';
import { Media } from './media';
import { wipeDisk } from './records/disk';
import { Records } from './records/records';
import type { Services } from './services';
import type { Cloud, Identity } from './services/cloud';
import { whenIdle } from './when-idle';

/** Names whose copy is on the device, so that it opens without waiting for Firebase. */
const OWNER_KEY = 'dayward/owner';
/** What Atlas shows. With it at hand, the first screen is drawn once, and whole. */
const FIRST_SCREEN = ['briefs', 'feeds', 'signals', 'alerts'] as const;

/** What the device holds for the signed-in user. */
export interface OpenAccount {
  records: Records;
  media: Media;
}

export interface SessionState {
  /** False until the device has been asked who is signed in. */
  isKnown: boolean;
  account: OpenAccount | null;
  /** Null until Firebase has answered. */
  identity: Identity | null;
  /** The user proved who they are in this run of the app, rather than being remembered. */
  isFresh: boolean;
}

export class Session {
  readonly store = createStore<SessionState>(() => ({
    isKnown: false,
    account: null,
    identity: null,
    isFresh: false,
  }));
  /** What the user typed when registering, until their profile is made. */
  nameForProfile = '';
  private connecting?: Promise<Cloud>;
  private lastChange: Promise<void>;
  private wasSignedOut = false;

  constructor(
    private readonly services: Services,
    private readonly connection: Connection,
  ) {
    this.lastChange = this.restore().catch(() => this.store.setState({ isKnown: true }));
    // The first screen is drawn before Firebase is loaded.
    void this.lastChange.then(() => whenIdle(() => this.sync()));
    connection.subscribe(() => this.sync());
  }

  cloud(): Promise<Cloud> {
    return (this.connecting ??= this.services.connect().then(
      (cloud) => {
        cloud.onIdentity((identity) => void this.inOrder(() => this.follow(identity)));
        return cloud;
      },
      (error: unknown) => {
        this.connecting = undefined;
        throw error;
      },
    ));
  }

  /** Calls `attach` for each account that opens, and what it returns when that account closes. */
  whileSignedIn(attach: (account: OpenAccount) => () => void): void {
    const { account: current } = this.store.getState();
    let detach = current && attach(current);
    this.store.subscribe(({ account }, before) => {
      if (account === before.account) return;
      detach?.();
      detach = account && attach(account);
    });
  }

  async register(name: string, email: string, password: string): Promise<void> {
    const cloud = await this.cloud();
    this.nameForProfile = name;
    await cloud.register(email, password);
  }

  /** The open account, once the device has been asked. */
  async account(): Promise<OpenAccount | null> {
    await this.lastChange;
    return this.store.getState().account;
  }

  /** For a wake-up in the background, when the listeners may have been frozen: syncs both ways. */
  async catchUp(): Promise<void> {
    const cloud = await this.cloud();
    if (!(await cloud.idToken())) return;
    const records = (await this.account())?.records;
    if (!records) return;
    await new Promise<void>((resolve) => records.connect(cloud.remoteFor(records.uid), resolve));
    await records.flush();
  }

  /** Ends the session and wipes the device, unsent edits included. */
  async signOut(): Promise<void> {
    await (await this.cloud()).signOut();
    await this.inOrder(() => this.close());
  }

  private async restore(): Promise<void> {
    const [row] = await this.services.storage.multiGet([OWNER_KEY]);
    const uid = row?.[1];
    this.store.setState({ isKnown: true, account: uid ? await this.open(uid) : null });
  }

  private async follow(identity: Identity | null): Promise<void> {
    const before = this.store.getState();
    if (identity?.uid !== before.account?.records.uid) {
      await this.close();
      if (identity) {
        await this.services.storage.multiSet([[OWNER_KEY, identity.uid]]).catch(() => undefined);
        this.store.setState({ account: await this.open(identity.uid), isFresh: this.wasSignedOut });
      }
    }
    this.wasSignedOut = identity === null;
    this.store.setState({ identity });
    if (identity?.uid !== before.identity?.uid) this.sync();
  }

  private async open(uid: string): Promise<OpenAccount> {
    const records = await Records.open(uid, this.services.storage);
    await records.load(...FIRST_SCREEN);
    return { records, media: new Media(records.disk, this.services.media) };
  }

  private async close(): Promise<void> {
    const { account } = this.store.getState();
    if (!account) return;
    this.nameForProfile = '';
    this.store.setState({ account: null, identity: null, isFresh: false });
    await account.records.close();
    await Promise.allSettled([account.media.removeAll(), this.services.files.clear()]);
    await wipeDisk(this.services.storage);
  }

  private sync(): void {
    this.cloud().then(
      (cloud) => {
        const { account, identity } = this.store.getState();
        const canSync = identity !== null && this.connection.getState().online;
        if (canSync === account?.records.store.getState().connected) return;
        account?.records.connect(canSync ? cloud.remoteFor(identity.uid) : null);
      },
      // Tried again at the next change of connection or call to the API.
      () => undefined,
    );
  }

  private inOrder(change: () => Promise<void>): Promise<void> {
    return (this.lastChange = this.lastChange.then(change, change));
  }
}
