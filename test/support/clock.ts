/** A Thursday, at noon in Paraná. */
export const TEST_START = '2027-01-07T15:00:00.000Z';

/** A clock that stands still until the test moves it. */
export function createClock(start = TEST_START) {
  let nowMs = Date.parse(start);
  return {
    now: () => new Date(nowMs),
    set(instant: string) {
      nowMs = Date.parse(instant);
    },
    advance(ms: number) {
      nowMs += ms;
    },
  };
}
