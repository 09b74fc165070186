/** Where to go after signing in. A link may ask for anything, so all else leads Home. */
export function inAppPath(asked: unknown): string {
  return typeof asked === 'string' && /^(\/\w[\w.-]*)+(\?[\w=&%.+-]*)?$/.test(asked) ? asked : '/';
}
