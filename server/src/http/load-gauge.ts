export const CHECK_EVERY_MS = 50;

/** Below this rate, slowness has some other cause, and turning customers away would not cure it. */
const CROWD_A_SECOND = 200;
const LATE_CHECK_MS = 250;
const LATE_ANSWER_MS = 500;

/** How long strain must last before anything is shed. */
const PATIENCE_MS = 1500;
/** How much more of it takes one rank from none shed to all shed. */
const RAMP_MS = 2000;

/**
 * After how many ramps each rank starts to be shed. The last waits half a ramp longer than it
 * takes to shed the first, because the relief shows only after a while.
 */
export const SHED = { first: 0, last: 1.5, never: 3 } as const;
export type Rank = (typeof SHED)[keyof typeof SHED];

/** Stops short of shedding the whole last rank, whose answers tell when things improve. */
const MAX_STRAIN_MS = PATIENCE_MS + (SHED.last + 0.9) * RAMP_MS;

/**
 * Tells when the server is past its capacity, from two signs: its own checks come late, when the
 * processor is the limit, or a request that it sampled is still waiting, when the database is.
 * Strain builds while either shows and drains while neither does, so the share that is shed
 * settles where the rest is served in time.
 */
export class LoadGauge<Request> {
  private strainMs = 0;
  private arrivals = 0;
  private lastAdmitted?: Request;
  private answersAreLate = false;
  private readonly samples: { atMs: number; request?: Request }[] = [];

  constructor(
    private readonly isWaiting: (request: Request) => boolean,
    private checkedAtMs: number,
  ) {}

  admits(request: Request, rankOf: (request: Request) => Rank): boolean {
    this.arrivals++;
    const ramps = (this.strainMs - PATIENCE_MS) / RAMP_MS;
    if (ramps > 0 && rankOf(request) + Math.random() < ramps) return false;
    this.lastAdmitted = request;
    return true;
  }

  check(nowMs: number): void {
    this.samples.push({ atMs: nowMs, request: this.lastAdmitted });
    while (this.samples[0] && nowMs - this.samples[0].atMs >= LATE_ANSWER_MS) {
      const request = this.samples.shift()?.request;
      this.answersAreLate = request !== undefined && this.isWaiting(request);
    }

    const gapMs = nowMs - this.checkedAtMs;
    const crowded = this.arrivals >= (CROWD_A_SECOND * gapMs) / 1000;
    const strained = crowded && (gapMs >= LATE_CHECK_MS || this.answersAreLate);
    // However long one pause is, it counts as a single late check.
    const changeMs = strained ? Math.min(gapMs, LATE_CHECK_MS) : -gapMs;
    this.strainMs = Math.min(Math.max(this.strainMs + changeMs, 0), MAX_STRAIN_MS);

    this.checkedAtMs = nowMs;
    this.arrivals = 0;
    this.lastAdmitted = undefined;
  }
}
