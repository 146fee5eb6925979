import { existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpoExport } from '../../support/runExpoExport';
import { API_PREFIX, DEV_CONSOLE_PREFIX } from './webServer';

/**
 * Exports the dev workspace for the web, once a run. If WEB_EXPORT_DIRECTORY is set, the export is
 * kept there, and one that is already there is reused.
 */
export default async function exportWebApp() {
  const keptDirectory = process.env.WEB_EXPORT_DIRECTORY;
  const directory = path.resolve(
    keptDirectory ?? (await mkdtemp(path.join(tmpdir(), 'saldika-web-'))),
  );
  process.env.WEB_EXPORT_DIRECTORY = directory;

  if (!existsSync(path.join(directory, 'index.html'))) {
    // Metro inlines these values, so they are paths that work on any port.
    await runExpoExport('dev', ['--platform', 'web', '--output-dir', directory], {
      EXPO_PUBLIC_API_URL: API_PREFIX,
      EXPO_PUBLIC_DEV_CONSOLE_URL: DEV_CONSOLE_PREFIX,
    });
  }
  return keptDirectory ? undefined : () => rm(directory, { recursive: true });
}
