import { remainderOf, type Edit } from '@/domain/records/edits';

import type { EditQueue } from './edit-queue';
import type { Change, Remote } from './remote';
import { RetryTimer } from './retry-timer';

/** Typing makes one write per pause, not one per key. */
const QUIET_MS = 400;

interface Outcomes {
  confirm: (edit: Edit, change: Change) => Promise<void>;
  onSettled: (edit: Edit) => void;
}

/** Drains the queue in order, one edit at a time, while there is a connection. */
export class Sender {
  private remote: Remote | null = null;
  private draining: Promise<void> = Promise.resolve();
  private quietTimer?: ReturnType<typeof setTimeout>;
  private readonly retry = new RetryTimer();

  constructor(
    private readonly uid: string,
    private readonly queue: EditQueue,
    private readonly outcomes: Outcomes,
  ) {}

  connect(remote: Remote | null): void {
    this.remote = remote;
    this.retry.reset();
    void this.flush();
  }

  sendSoon(): void {
    clearTimeout(this.quietTimer);
    this.quietTimer = setTimeout(() => void this.flush(), QUIET_MS);
  }

  /** Resolves when the queue is empty, or cannot be sent for now. */
  flush(): Promise<void> {
    clearTimeout(this.quietTimer);
    this.draining = this.draining
      .then(() => this.drain())
      .catch(() => {
        if (this.remote) this.retry.schedule(() => void this.flush());
      });
    return this.draining;
  }

  private async drain(): Promise<void> {
    for (let [edit] = this.queue.edits; edit; [edit] = this.queue.edits) {
      await this.queue.saved;
      if (!this.remote) return;
      const result = await this.remote.send(edit);
      if (result === 'refused') this.queue.refuse(edit);
      else await this.settle(edit, result);
      this.retry.reset();
      this.outcomes.onSettled(edit);
    }
  }

  private async settle(sent: Edit, change: Change): Promise<void> {
    // The result reaches the disk before the edit leaves it, so a restart shows one or the other.
    await this.outcomes.confirm(sent, change);
    const latest = this.queue.find(sent.collection, sent.id);
    if (latest === sent) this.queue.drop(sent);
    else if (latest) this.queue.put(remainderOf(latest, sent, this.uid));
  }
}
