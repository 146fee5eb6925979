import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';

import { runExpoExport } from '../support/runExpoExport';

const EXPORT_TIMEOUT_MS = 600_000;

let outputDirectory: string;

beforeAll(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'saldika-export-'));
  // Minification and bytecode change no import, and take much of an export's time.
  await runExpoExport(
    '.',
    ['--output-dir', outputDirectory, '--source-maps', '--no-minify', '--no-bytecode'],
    {
      EXPO_PUBLIC_API_URL: 'https://api.example.com',
    },
  );
  return () => rm(outputDirectory, { recursive: true });
}, EXPORT_TIMEOUT_MS);

/** Lists the modules in the bundles of `platform`, by their paths from the repository root. */
async function listBundledModules(platform: string): Promise<string[]> {
  const directory = path.join(outputDirectory, '_expo/static/js', platform);
  const mapNames = (await readdir(directory)).filter((name) => name.endsWith('.map'));
  const maps = await Promise.all(
    mapNames.map((name) => readFile(path.join(directory, name), 'utf8')),
  );
  return maps.flatMap((map) => JSON.parse(map).sources);
}

describe.each(['ios', 'android', 'web'])('the production export for %s', (platform) => {
  let modulePaths: string[];

  beforeAll(async () => {
    modulePaths = await listBundledModules(platform);
  });

  test('holds the production entry and the routes', () => {
    expect(modulePaths).toContain('/index.ts');
    expect(modulePaths).toContain('/app/(tabs)/index.tsx');
  });

  test('holds nothing from dev/, test/ or server/', () => {
    expect(modulePaths.filter((modulePath) => /^\/(dev|test|server)\//.test(modulePath))).toEqual(
      [],
    );
  });

  test('does not hold zod', () => {
    expect(modulePaths.filter((modulePath) => modulePath.includes('/node_modules/zod/'))).toEqual(
      [],
    );
  });
});
