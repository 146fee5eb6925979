import { readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { Api } from '../http/api';

const CONTENT_TYPES_BY_PATH = {
  'page.css': 'text/css; charset=utf-8',
  'logo.svg': 'image/svg+xml',
  '../../assets/fonts/PlusJakartaSans-Regular.ttf': 'font/ttf',
  '../../assets/fonts/PlusJakartaSans-Bold.ttf': 'font/ttf',
};

/** Serves `content` at `/static/<fileName>`. */
export function registerStaticContent(
  api: Api,
  fileName: string,
  contentType: string,
  content: Buffer | string,
): void {
  api.get(
    `/static/${fileName}`,
    { config: { isPublic: true }, schema: { hide: true } },
    async (_request, reply) =>
      reply.header('cache-control', 'public, max-age=300').type(contentType).send(content),
  );
}

/** Serves the files that every page loads. */
export async function registerStaticRoutes(api: Api): Promise<void> {
  for (const [path, contentType] of Object.entries(CONTENT_TYPES_BY_PATH)) {
    const content = await readFile(join(__dirname, path));
    registerStaticContent(api, basename(path), contentType, content);
  }
}
