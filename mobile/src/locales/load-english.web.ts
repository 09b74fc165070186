/** Fetched only for those who choose it, which keeps it out of the first load. */
export function loadEnglish(): Promise<typeof import('./compiled/en')> {
  return import('./compiled/en');
}
