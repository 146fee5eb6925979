import { join } from 'node:path';
import { build } from 'esbuild';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { Language } from '../../../domain/limits';
import type { ServerContext } from '../../context';
import type { PasskeyFlowRow } from '../../db/tables/accounts';
import type { Api } from '../../http/api';
import { html } from '../../text/html';
import { negotiateLanguage } from '../../text/language';
import { sendPage } from '../../text/page';
import { registerStaticContent } from '../../text/staticRoutes';
import { beginCeremony, finishCeremony } from './ceremonies';
import { optionsRequestSchema, verificationRequestSchema } from './ceremonySchemas';
import { buildRedirectUrl, findOpenFlow, PASSKEY_PAGE_PATH } from './flows';
import { PAGE_TEXTS } from './pageTexts';

async function bundlePageScript(): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [join(__dirname, 'browser/passkeyPage.ts')],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  return outputFiles.map((file) => file.text).join('');
}

function sendExpiredPage(reply: FastifyReply, language: Language): FastifyReply {
  const { expiredTitle, expiredHint } = PAGE_TEXTS[language];
  return sendPage(reply.status(410), {
    language,
    title: expiredTitle,
    content: html`<p>${expiredHint}</p>`,
  });
}

function sendCeremonyPage(reply: FastifyReply, flow: PasskeyFlowRow): FastifyReply {
  const texts = PAGE_TEXTS[flow.language];
  const { title, intro, failure, refusal } = texts[flow.purpose];
  const cancelUrl = buildRedirectUrl(flow, { error: 'access_denied' });
  return sendPage(reply, {
    language: flow.language,
    title,
    head: html`<script src="/static/passkeyPage.js" defer></script>`,
    content: html`
      <p>${intro}</p>
      <p
        id="error"
        class="error"
        role="alert"
        hidden
        data-failure="${failure}"
        data-refusal="${refusal}"
        data-duplicate="${texts.duplicate}"
        data-unsupported="${texts.unsupported}"
        data-unreachable="${texts.unreachable}"
        data-expired="${texts.expiredTitle}. ${texts.expiredHint}"
      ></p>
      <button
        id="start"
        class="button"
        type="button"
        data-purpose="${flow.purpose}"
        data-retry="${texts.retry}"
      >
        ${texts.continue}
      </button>
      <a id="return" class="button secondary" href="${cancelUrl}" data-finished="${texts.backToApp}"
        >${texts.cancel}</a
      >
    `,
  });
}

/** The passkey page, and the routes that its script calls. */
export async function registerPasskeyPageRoutes(api: Api, context: ServerContext): Promise<void> {
  registerStaticContent(
    api,
    'passkeyPage.js',
    'text/javascript; charset=utf-8',
    await bundlePageScript(),
  );

  api.get(
    PASSKEY_PAGE_PATH,
    {
      config: { isPublic: true },
      schema: { summary: 'The passkey page, as HTML', querystring: optionsRequestSchema },
    },
    async (request, reply) => {
      const flow = await findOpenFlow(context, request.query.flow);
      return flow
        ? sendCeremonyPage(reply, flow)
        : sendExpiredPage(reply, negotiateLanguage(request));
    },
  );

  api.post(
    '/auth/passkey/options',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Get WebAuthn options with a new challenge',
        body: optionsRequestSchema,
        response: { 200: z.unknown() },
      },
    },
    async ({ body }) => beginCeremony(context, body.flow),
  );

  api.post(
    '/auth/passkey/verify',
    {
      config: { isPublic: true },
      schema: {
        summary: 'Verify the answer of the authenticator',
        body: verificationRequestSchema,
        response: { 200: z.object({ redirectUrl: z.string() }) },
      },
    },
    async ({ body }) => ({
      redirectUrl: await finishCeremony(context, body.flow, body.credential),
    }),
  );
}
