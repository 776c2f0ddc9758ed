import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['android', 'ios'];

/** Returns the project-relative path of each module in the output of `npm run export`. */
export function readBundledSources(): string[] {
  return PLATFORMS.flatMap((platform) => {
    const directory = `dist/phone/_expo/static/js/${platform}`;
    const mapName = readdirSync(directory).find((fileName) => fileName.endsWith('.map'));
    if (!mapName) throw new Error(`Expected a source map in ${directory}`);
    const { sources } = JSON.parse(readFileSync(path.join(directory, mapName), 'utf8')) as {
      sources: string[];
    };
    return sources.map((source) => source.replace(/^\//, ''));
  });
}
