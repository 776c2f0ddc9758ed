import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '@/package.json';

import { readBundledSources } from './bundled-sources';

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;

function readLicence(directory: string) {
  const { name, license } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  ) as {
    name: string;
    license: string;
  };
  const texts = readdirSync(directory)
    .filter((fileName) => /^(licen[sc]e|ofl|copying)/i.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
  // Licence files are wrapped for a terminal; a phone wraps them itself.
  const text = texts
    .join('\n\n')
    .replace(/(?<=\S)[ \t\r]*\n[ \t]*(?=\S)/g, ' ')
    .trim();
  return { name, licence: license, text: text || `Distributed under the ${license} licence.` };
}

/** Lists every package with code in a phone bundle, and the direct ones that are native only. */
const directories = [
  ...readBundledSources().flatMap((source) => PACKAGE_DIRECTORY_PATTERN.exec(source)?.[0] ?? []),
  ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
].filter((directory) => existsSync(path.join(directory, 'package.json')));

const licences = new Map([...new Set(directories)].map(readLicence).map((row) => [row.name, row]));
const sortedLicences = [...licences.values()].sort((a, b) => a.name.localeCompare(b.name));
writeFileSync('assets/licences.json', `${JSON.stringify(sortedLicences, null, 2)}\n`);
