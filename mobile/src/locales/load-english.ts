import * as english from './compiled/en';

export function loadEnglish(): Promise<typeof english> {
  return Promise.resolve(english);
}
