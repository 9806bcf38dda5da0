import { createStore } from 'zustand/vanilla';

import { MINUTE, SECOND } from '@/constants/time';
import { clampSpeed } from '@/domain/briefs/speed';

import type { Runtime } from '../runtime';
import type { OpenAccount } from '../session';
import { showToast } from '../toast';
import { audioAddress, type SpokenBrief } from './save-audio';
import { claimAudioSession, Track } from './track';

const DISK_ROW = 'player';
const REMEMBER_EVERY_MS = 3 * SECOND;

interface Remembered {
  speed: number;
  /** Where each recording that was opened stands, by its audio id. */
  positions: Record<string, number>;
}

export interface PlayerState extends Remembered {
  /** The brief that is playing or paused. */
  current: SpokenBrief | null;
  isPlaying: boolean;
}

/** Plays one brief at a time, whichever screen is open, and resumes each where it stopped. */
export class Player {
  readonly store = createStore<PlayerState>(() => ({
    current: null,
    isPlaying: false,
    speed: 1,
    positions: {},
  }));
  private track: Track | null = null;
  /** Moves on whenever a track closes, so that a late load can tell that it is not wanted. */
  private turn = 0;
  private rememberedAt = 0;

  constructor(
    private readonly runtime: Runtime,
    private readonly account: OpenAccount,
  ) {}

  /** Takes up what the device remembers. Returns what ends playback, for sign-out. */
  attach(): () => void {
    const { records } = this.account;
    void records.disk.read<Remembered>([DISK_ROW]).then(([row]) => {
      if (row) this.store.setState({ speed: clampSpeed(row.speed), positions: row.positions });
    });
    const unsubscribe = records.store.subscribe(() => {
      const { current } = this.store.getState();
      const isReplaced =
        current && records.get('briefs', current.id)?.audio?.id !== current.audio.id;
      if (isReplaced) this.stop();
    });
    return () => {
      unsubscribe();
      this.stop();
    };
  }

  play(brief: SpokenBrief): void {
    if (!this.holds(brief)) return void this.load(brief);
    this.store.setState({ isPlaying: true });
    if (this.track?.isLoaded) this.track.play(this.store.getState().speed);
  }

  pause(): void {
    this.track?.pause();
    this.update({ isPlaying: false });
  }

  /** Leaves a paused brief paused. */
  seek(brief: SpokenBrief, positionMs: number): void {
    const within = Math.round(Math.min(Math.max(positionMs, 0), brief.durationMs));
    if (this.holds(brief) && this.track?.isLoaded) void this.track.seek(within);
    this.update(this.movedTo(brief, within));
  }

  setSpeed(wanted: number): void {
    const speed = clampSpeed(wanted);
    // A paused track gets its speed when it next plays.
    if (this.store.getState().isPlaying && this.track?.isLoaded) this.track.setSpeed(speed);
    this.update({ speed });
  }

  stop(): void {
    if (!this.store.getState().current) return;
    this.turn++;
    this.track?.close();
    this.track = null;
    this.update({ current: null, isPlaying: false });
  }

  positionOf({ audio }: SpokenBrief): number {
    return this.store.getState().positions[audio.id] ?? 0;
  }

  private holds({ audio }: SpokenBrief): boolean {
    return this.store.getState().current?.audio.id === audio.id;
  }

  private async load(brief: SpokenBrief): Promise<void> {
    this.stop();
    const { turn } = this;
    this.store.setState({ current: brief, isPlaying: true });
    try {
      const [uri] = await Promise.all([
        audioAddress(this.runtime, this.account, brief),
        claimAudioSession(),
      ]);
      if (turn === this.turn) this.track = this.openTrack(brief, uri);
    } catch {
      if (turn === this.turn) this.fail();
    }
  }

  private openTrack(brief: SpokenBrief, uri: string): Track {
    const openedAt = Date.now();
    const track: Track = new Track(uri, this.runtime.texts.t(`brief.title.${brief.type}`), {
      onLoaded: async () => {
        await track.seek(this.positionOf(brief));
        const { isPlaying, speed } = this.store.getState();
        if (isPlaying) track.play(speed);
      },
      onProgress: (positionMs) => {
        const moved = this.movedTo(brief, positionMs);
        if (Date.now() - this.rememberedAt < REMEMBER_EVERY_MS) this.store.setState(moved);
        else this.update(moved);
      },
      onPlayingChange: (isPlaying) => {
        if (isPlaying !== this.store.getState().isPlaying) this.update({ isPlaying });
      },
      onEnded: () => {
        this.stop();
        this.seek(brief, 0);
      },
      onFailed: () => {
        // After a long pause the stream's address has expired, and a new one is all it takes.
        const mayBeStale = Date.now() - openedAt > MINUTE && this.store.getState().isPlaying;
        if (mayBeStale) void this.load(brief);
        else this.fail();
      },
    });
    return track;
  }

  private fail(): void {
    this.stop();
    showToast({ message: this.runtime.texts.t('brief.errors.playback') });
  }

  private movedTo({ audio }: SpokenBrief, positionMs: number): Pick<PlayerState, 'positions'> {
    return { positions: { ...this.store.getState().positions, [audio.id]: positionMs } };
  }

  /** Changes the state and notes it on the device, without the recordings that are gone. */
  private update(change: Partial<PlayerState>): void {
    this.store.setState(change);
    this.rememberedAt = Date.now();
    const { records } = this.account;
    const { speed, positions } = this.store.getState();
    const listed = new Set(records.all('briefs').map(({ audio }) => audio?.id));
    const kept = Object.entries(positions).filter(([audioId]) => listed.has(audioId));
    const row: Remembered = { speed, positions: Object.fromEntries(kept) };
    // A full disk is reported by the record layer, and must not interrupt listening.
    records.disk.write({ [DISK_ROW]: row }).catch(() => undefined);
  }
}
