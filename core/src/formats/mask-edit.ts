/** How many characters an edit put in, and how many of the old text still follow them. */
function measureEdit(before: string, after: string): { inserted: number; following: number } {
  const shortest = Math.min(before.length, after.length);
  let leading = 0;
  while (leading < shortest && before[leading] === after[leading]) leading++;
  let following = 0;
  while (leading + following < shortest && before.at(-1 - following) === after.at(-1 - following))
    following++;
  return { inserted: after.length - leading - following, following };
}

/**
 * Masks what is pasted, or typed at the end. A correction is left as it is, since new text sends
 * the caret to the end, where the next digit would make another number.
 */
export function maskEdit(mask: (typed: string) => string, before: string, after: string): string {
  const { inserted, following } = measureEdit(before, after);
  return inserted > 1 || (inserted === 1 && following === 0) ? mask(after) : after;
}
