/** Keeps a phone number, or any other short text, on one line. */
export function unbreakable(text: string): string {
  return text.replaceAll(' ', '\u00a0').replaceAll('-', '\u2011');
}
