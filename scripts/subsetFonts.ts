import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import subsetFont, { type SubsetOptions } from 'subset-font';

import { fontNames } from '../utils/theme';
import { findUsedIconGlyphs } from './iconGlyphs';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const APP_FONT_DIRECTORY = 'assets/fonts';
const PDF_FONT_DIRECTORY = 'server/receipts/pdf';

const TEXT_FONT_PACKAGE = '@expo-google-fonts/plus-jakarta-sans';
const SOURCE_MODULES = {
  regular: `${TEXT_FONT_PACKAGE}/400Regular/PlusJakartaSans_400Regular.ttf`,
  medium: `${TEXT_FONT_PACKAGE}/500Medium/PlusJakartaSans_500Medium.ttf`,
  semibold: `${TEXT_FONT_PACKAGE}/600SemiBold/PlusJakartaSans_600SemiBold.ttf`,
  bold: `${TEXT_FONT_PACKAGE}/700Bold/PlusJakartaSans_700Bold.ttf`,
  icons: '@react-native-vector-icons/ionicons/fonts/Ionicons.ttf',
};

/** Latin-1 and common punctuation. The system font draws any other character. */
const TEXT_CHARACTERS = `${String.fromCodePoint(...Array(256).keys())}‑–—‘’“”•…€−→\u202f`;
/** The copyright notice, licence description and licence URL in the `name` table. */
const LICENCE_NAME_IDS = [0, 13, 14];

async function writeSubset(
  directory: string,
  font: keyof typeof fontNames,
  characters: string,
  options: SubsetOptions,
): Promise<void> {
  const source = await readFile(require.resolve(SOURCE_MODULES[font]));
  const subset = await subsetFont(source, characters, {
    targetFormat: 'sfnt',
    noHinting: true,
    preserveNameIds: LICENCE_NAME_IDS,
    ...options,
  });
  const outputPath = path.join(directory, `${fontNames[font]}.ttf`);
  await writeFile(path.join(ROOT_DIRECTORY, outputPath), subset);
  console.log(`Wrote ${outputPath} (${subset.length} bytes)`);
}

async function subsetFonts(): Promise<void> {
  for (const weight of ['regular', 'medium', 'semibold', 'bold'] as const) {
    await writeSubset(APP_FONT_DIRECTORY, weight, TEXT_CHARACTERS, {
      keepFeatures: ['kern', 'tnum'],
    });
  }

  // A PDF has no fallback font, and pdfkit sets text much faster without layout tables.
  for (const weight of ['regular', 'bold'] as const) {
    await writeSubset(PDF_FONT_DIRECTORY, weight, '', {
      keepAllGlyphs: true,
      dropTables: ['GSUB', 'GPOS', 'GDEF'],
    });
  }

  const glyphs = findUsedIconGlyphs();
  await writeSubset(APP_FONT_DIRECTORY, 'icons', Object.values(glyphs).join(''), {
    keepFeatures: [],
  });
  await writeFile(
    path.join(ROOT_DIRECTORY, APP_FONT_DIRECTORY, 'iconGlyphs.json'),
    `${JSON.stringify(glyphs, null, 2)}\n`,
  );
}

void subsetFonts();
