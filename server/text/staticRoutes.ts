import { readFile } from 'node:fs/promises';
import { basename } from 'node:path';
import type { Api } from '../http/api';

/** Serves the file at `/static/<file name>`, from memory. */
export async function registerStaticFile(
  api: Api,
  fileUrl: URL,
  contentType: string,
): Promise<void> {
  const content = await readFile(fileUrl);
  api.get(
    `/static/${basename(fileUrl.pathname)}`,
    { config: { isPublic: true }, schema: { hide: true } },
    async (_request, reply) =>
      reply.header('cache-control', 'public, max-age=300').type(contentType).send(content),
  );
}

/** Serves the files that every page loads. */
export async function registerStaticRoutes(api: Api): Promise<void> {
  const contentTypesByPath = {
    'page.css': 'text/css; charset=utf-8',
    'logo.svg': 'image/svg+xml',
    '../../assets/fonts/PlusJakartaSans-Regular.ttf': 'font/ttf',
    '../../assets/fonts/PlusJakartaSans-Bold.ttf': 'font/ttf',
  };
  for (const [path, contentType] of Object.entries(contentTypesByPath)) {
    await registerStaticFile(api, new URL(path, import.meta.url), contentType);
  }
}
