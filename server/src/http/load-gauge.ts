export const CHECK_EVERY_MS = 100;

/** The wait, in ms, past which each rank of request is turned away. */
export const SHED = { first: 400, last: 2000, never: Infinity } as const;

/** A burst or a pause gets this long to clear before anything is shed. */
const PATIENCE_MS = 800;
/** Roughly how far back the rate of answers looks. */
const MEMORY_MS = 1000;
/** A quiet server answers few because few ask. It is taken to manage this many a second. */
const LEAST_CAPACITY = 1000;

/**
 * Tells when the server is past its capacity. A new request can expect to wait for as long as those
 * in hand will take at the recent rate of answers, whether the processor or the database sets it.
 */
export class LoadGauge {
  private inHand = 0;
  private answered = 0;
  private answersPerSecond = 0;
  private crowdedMs = 0;

  constructor(private checkedAtMs: number) {}

  begin(): void {
    this.inHand++;
  }

  end(): void {
    this.inHand--;
    this.answered++;
  }

  /** The wait that a new request can expect, once a queue has stood too long. Until then, 0. */
  get standingWaitMs(): number {
    return this.crowdedMs < PATIENCE_MS ? 0 : this.expectedWaitMs;
  }

  check(nowMs: number): void {
    const gapMs = nowMs - this.checkedAtMs;
    const weight = Math.min(1, gapMs / MEMORY_MS);
    this.answersPerSecond += ((this.answered * 1000) / gapMs - this.answersPerSecond) * weight;
    this.answered = 0;
    this.checkedAtMs = nowMs;

    // Half, so that the queue which shedding leaves still counts.
    const crowded = this.expectedWaitMs > SHED.first / 2;
    // One late check says only that the process was paused.
    this.crowdedMs = crowded ? this.crowdedMs + Math.min(gapMs, PATIENCE_MS / 3) : 0;
  }

  private get expectedWaitMs(): number {
    return (this.inHand * 1000) / Math.max(this.answersPerSecond, LEAST_CAPACITY);
  }
}
