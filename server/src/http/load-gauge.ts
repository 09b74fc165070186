export const CHECK_EVERY_MS = 100;

/**
 * In an overload, the expected wait at which each rank of request is turned away, in ms. The first
 * is short because a long queue serves nobody more, and its memory slows everything.
 */
export const SHED = { first: 60, last: 2000, never: Infinity } as const;

/** An overload is a wait of this much that has lasted `PATIENCE_MS`. A burst clears sooner. */
const CROWDED_WAIT_MS = 150;
const PATIENCE_MS = 800;

/** Roughly how far back the rate of answers looks. */
const MEMORY_MS = 1000;
/** A quiet server answers few because few ask. It is taken to manage this many a second. */
const LEAST_CAPACITY = 1000;
/** The gates let nearly this many wait for the utility, a mail or a password, in nobody's way. */
const BYSTANDERS = 300;

/**
 * Tells when the server is past its capacity. A new request can expect to wait for as long as those
 * in hand will take at the recent rate of answers, whether the processor or the database sets it.
 */
export class LoadGauge {
  overloaded = false;
  private inHand = 0;
  private mostInHand = 0;
  private answered = 0;
  private answersPerSecond = 0;
  private hasShed = false;
  private strainMs = 0;

  constructor(private checkedAtMs: number) {}

  begin(): void {
    this.mostInHand = Math.max(this.mostInHand, ++this.inHand);
  }

  end(): void {
    this.inHand--;
    this.answered++;
  }

  admits(rank: number): boolean {
    if (!this.overloaded || this.waitMsBehind(this.inHand) < rank) return true;
    this.hasShed = true;
    return false;
  }

  /** `waiting` requests have arrived, and are not yet in hand. */
  check(nowMs: number, waiting: number): void {
    const gapMs = nowMs - this.checkedAtMs;
    const weight = Math.min(1, gapMs / MEMORY_MS);
    this.answersPerSecond += ((this.answered * 1000) / gapMs - this.answersPerSecond) * weight;

    const longestLine = Math.max(this.mostInHand, this.inHand + waiting);
    const strained = this.hasShed || this.waitMsBehind(longestLine) > CROWDED_WAIT_MS;
    // One late check says only that the process was paused.
    const changeMs = strained ? Math.min(gapMs, PATIENCE_MS / 3) : -gapMs;
    this.strainMs = Math.min(Math.max(this.strainMs + changeMs, 0), PATIENCE_MS);
    this.overloaded = this.overloaded ? this.strainMs > 0 : this.strainMs === PATIENCE_MS;

    this.checkedAtMs = nowMs;
    this.mostInHand = this.inHand;
    this.answered = 0;
    this.hasShed = false;
  }

  private waitMsBehind(requests: number): number {
    return ((requests - BYSTANDERS) * 1000) / Math.max(this.answersPerSecond, LEAST_CAPACITY);
  }
}
