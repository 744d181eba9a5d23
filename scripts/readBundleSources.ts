import { readFileSync } from 'node:fs';
import { relative } from 'node:path';

export const phonePlatforms = ['android', 'ios'] as const;
export type PhonePlatform = (typeof phonePlatforms)[number];

/** Returns the files in a release bundle that `npm run bundle` has built, relative to the repository root. */
export function readBundleSources(platform: PhonePlatform): string[] {
  const { sources } = JSON.parse(readFileSync(`dist/${platform}/index.bundle.map`, 'utf8')) as { sources: string[] };
  return sources.map(source => relative('.', source).replaceAll('\\', '/'));
}
