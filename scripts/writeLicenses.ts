// Writes the licenses screen's data for the packages in the release bundles. Run `npm run bundle` first.
import { readFileSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { dependencies } from '../package.json';
import type { LicenseNotice } from '../src/shared/licenses/LicenseNotice';
import { phonePlatforms, readBundleSources } from './readBundleSources';

const OUTPUT_PATH = 'src/shared/licenses/notices.json';
const PACKAGE_NAME = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;

const assetLicenses = [
  { name: 'Be Vietnam Pro', license: 'OFL-1.1', path: 'assets/OFL.txt' },
  { name: 'Fluent Emoji', license: 'MIT', path: 'assets/fluent-emoji-LICENSE.txt' },
];

/** Removes line wrapping and rulers. Hermes stores equal strings once, so a standard paragraph costs its size once. */
function splitParagraphs(text: string): string[] {
  return text
    .replace(/^\s*[-=*]{3,}\s*$/gm, '\n')
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.replace(/\s+/g, ' ').trim())
    .filter(paragraph => paragraph !== '');
}

/** A direct dependency may ship only native code, which no bundle lists. */
function listShippedPackages(): string[] {
  const bundledNames = phonePlatforms
    .flatMap(readBundleSources)
    .flatMap(source => PACKAGE_NAME.exec(source)?.[1] ?? []);
  const names = new Set([...bundledNames, ...Object.keys(dependencies)]);
  names.delete('@tiemloc/domain');
  return [...names].sort();
}

async function createLibraryNotices(): Promise<LicenseNotice[]> {
  // This entry point is exported only to import(), and the scripts run as CommonJS.
  const { scanDependencies } = await import('@callstack/licenses/node');
  const scannedPackages = Object.values(
    scanDependencies(resolve('package.json'), () => ({
      includeTransitiveDependencies: true,
      includeDevDependencies: false,
      includeOptionalDependencies: false,
    })),
  );
  return listShippedPackages().map(name => {
    const { type, content, author, url } = scannedPackages.find(scanned => scanned.name === name) ?? {};
    if (!type) {
      throw new Error(`The shipped package ${name} declares no license, or is not a production dependency`);
    }
    // A package without a license file is credited by its author and repository.
    return { name, license: type, paragraphs: splitParagraphs(content ?? [author, url].join('\n\n')) };
  });
}

async function writeLicenses(): Promise<void> {
  const assets: LicenseNotice[] = assetLicenses.map(({ path, ...notice }) => ({
    ...notice,
    paragraphs: splitParagraphs(readFileSync(path, 'utf8')),
  }));
  writeFileSync(OUTPUT_PATH, JSON.stringify({ assets, libraries: await createLibraryNotices() }, null, 2));
}

void writeLicenses();
