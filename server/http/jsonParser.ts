import type { Api } from './api';

/** Many clients declare JSON on every request, so an empty body counts as none, not as an error. */
export function registerJsonParser(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser(
    'application/json',
    { parseAs: 'string' },
    (request, body: string, done) =>
      body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
}
