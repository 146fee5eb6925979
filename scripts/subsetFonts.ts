import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont from 'subset-font';

import { fontNames } from '../utils/theme';
import { findUsedIconGlyphs } from './iconGlyphs';

const OUTPUT_DIRECTORY = path.join(__dirname, '../assets/fonts');

const SOURCE_WEIGHTS = {
  [fontNames.regular]: '400Regular',
  [fontNames.medium]: '500Medium',
  [fontNames.semibold]: '600SemiBold',
  [fontNames.bold]: '700Bold',
};

/** Latin-1 and common punctuation. The system font draws any other character. */
const TEXT_CHARACTERS = `${String.fromCodePoint(...Array(256).keys())}‑–—‘’“”•…€−→\u202f`;
/** The copyright notice, licence description and licence URL in the `name` table. */
const LICENCE_NAME_IDS = [0, 13, 14];

async function writeSubset(
  family: string,
  sourceModule: string,
  characters: string,
): Promise<void> {
  const subset = await subsetFont(await readFile(require.resolve(sourceModule)), characters, {
    targetFormat: 'sfnt',
    keepFeatures: ['kern', 'tnum'],
    noHinting: true,
    preserveNameIds: LICENCE_NAME_IDS,
  });
  await writeFile(path.join(OUTPUT_DIRECTORY, `${family}.ttf`), subset);
  console.log(`Wrote assets/fonts/${family}.ttf (${subset.length} bytes)`);
}

async function subsetFonts(): Promise<void> {
  for (const [family, weight] of Object.entries(SOURCE_WEIGHTS)) {
    const sourceModule = `@expo-google-fonts/plus-jakarta-sans/${weight}/PlusJakartaSans_${weight}.ttf`;
    await writeSubset(family, sourceModule, TEXT_CHARACTERS);
  }

  const glyphs = findUsedIconGlyphs();
  await writeSubset(
    fontNames.icons,
    '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
    Object.values(glyphs).join(''),
  );
  await writeFile(
    path.join(OUTPUT_DIRECTORY, 'iconGlyphs.json'),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
}

void subsetFonts();
