import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import ioniconsGlyphs from '@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json';

const SOURCE_DIRECTORIES = ['app', 'components', 'hooks', 'utils'].map((name) =>
  path.join(__dirname, '..', name),
);
const QUOTED_NAME_PATTERN = /(?<=['"])[a-z0-9-]+(?=['"])/g;

function readSourceFiles(directory: string): string[] {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'));
}

/** Returns the character of each Ionicons glyph whose name is a string literal in the app's source. */
export function findUsedIconGlyphs(): Record<string, string> {
  const source = SOURCE_DIRECTORIES.flatMap(readSourceFiles).join('\n');
  const literals = new Set(source.match(QUOTED_NAME_PATTERN));
  return Object.fromEntries(
    Object.entries(ioniconsGlyphs)
      .filter(([name]) => literals.has(name))
      .map(([name, codePoint]) => [name, String.fromCodePoint(codePoint)]),
  );
}
