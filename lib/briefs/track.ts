import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer,
  type AudioStatus,
} from 'expo-audio';

import { SECOND } from '@/constants/time';

const REPORT_EVERY_MS = 200;

export interface TrackEvents {
  onLoaded: () => void;
  onProgress: (positionMs: number) => void;
  /** Also when the lock screen, a headset or a call did it. */
  onPlayingChange: (isPlaying: boolean) => void;
  onEnded: () => void;
  onFailed: () => void;
}

/** Lets a brief play on with the screen locked and the ringer off. */
export function claimAudioSession(): Promise<void> {
  return setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });
}

/** One recording in the system's player. */
export class Track {
  isLoaded = false;
  private readonly audio: AudioPlayer;
  private readonly listening: { remove: () => void };
  private seeks = 0;
  private isClosed = false;

  constructor(
    uri: string,
    private readonly title: string,
    private readonly events: TrackEvents,
  ) {
    this.audio = createAudioPlayer({ uri }, { updateInterval: REPORT_EVERY_MS });
    this.listening = this.audio.addListener('playbackStatusUpdate', (status) => this.hear(status));
  }

  play(speed: number): void {
    if (this.isClosed) return;
    // Without the lock-screen controls, Android ends playback in the background.
    this.audio.setActiveForLockScreen(
      true,
      { title: this.title, artist: 'Dayward' },
      { showSeekBackward: true, showSeekForward: true },
    );
    this.setSpeed(speed);
    this.audio.play();
  }

  pause(): void {
    this.audio.pause();
  }

  setSpeed(speed: number): void {
    this.audio.shouldCorrectPitch = true;
    this.audio.setPlaybackRate(speed, 'high');
  }

  async seek(positionMs: number): Promise<void> {
    this.seeks++;
    // A seek that a later one overtakes may be refused, and no longer matters.
    await this.audio.seekTo(positionMs / SECOND, 0, 0).catch(() => undefined);
    this.seeks--;
  }

  close(): void {
    this.isClosed = true;
    this.listening.remove();
    this.audio.pause();
    this.audio.clearLockScreenControls();
    this.audio.remove();
    this.audio.release();
  }

  private hear(status: AudioStatus): void {
    if (status.error) return this.events.onFailed();
    if (!status.isLoaded || this.seeks > 0) return;
    if (!this.isLoaded) {
      this.isLoaded = true;
      return this.events.onLoaded();
    }
    if (status.didJustFinish) return this.events.onEnded();
    this.events.onProgress(Math.round(this.audio.currentTime * SECOND));
    // Android calls a buffering track paused, and a status can be older than the last seek.
    if (!this.audio.isBuffering) this.events.onPlayingChange(!this.audio.paused);
  }
}
