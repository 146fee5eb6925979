import type { FastifyReply } from 'fastify';
import type { Language } from '../../domain/limits';
import { html, type Html } from './html';

/** Allows no inline script or style, no other origin, and no framing. */
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
].join('; ');

interface Page {
  language: Language;
  /** The document title and the heading. */
  title: string;
  /** `page.css` styles `p`, `.button`, `.button.secondary` and `.error`. */
  content: Html;
  /** Further elements of `<head>`. */
  head?: Html;
}

/** Replies with an HTML page in the look of the app. */
export function sendPage(
  reply: FastifyReply,
  { language, title, content, head }: Page,
): FastifyReply {
  const { markup } = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Saldika</title>
        <link rel="icon" href="/static/logo.svg" />
        <link rel="stylesheet" href="/static/page.css" />
        ${head ?? ''}
      </head>
      <body>
        <header>Saldika</header>
        <main>
          <img src="/static/logo.svg" width="72" height="72" alt="" />
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
  return reply
    .header('content-security-policy', CONTENT_SECURITY_POLICY)
    .header('referrer-policy', 'no-referrer')
    .type('text/html; charset=utf-8')
    .send(markup);
}
