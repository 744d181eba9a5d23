import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

export function findChromium(): string {
  const directories = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap(directory =>
    ['chromium', 'chromium-browser'].map(name => join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error('chromium is not on PATH. Install Chromium, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}
