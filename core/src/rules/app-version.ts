import * as v from 'valibot';

export const AppVersion = v.pipe(v.string(), v.regex(/^\d+\.\d+\.\d+$/));

export function isOlderThan(version: string, minimum: string): boolean {
  const minimumParts = minimum.split('.');
  const differences = version
    .split('.')
    .map((part, index) => Number(part) - Number(minimumParts[index]));
  return (differences.find((difference) => difference !== 0) ?? 0) < 0;
}
