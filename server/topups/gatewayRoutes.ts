import { z } from 'zod';
import type { Language } from '../../domain/limits';
import { createTextSchema } from '../../domain/schemas/common';
import type { ServerContext } from '../context';
import type { Api } from '../http/api';
import { ApiError } from '../http/apiError';
import { assertReturnUrlAllowed } from '../http/returnUrl';
import { wakePaymentMethodSetup } from '../payment-methods/setups';
import { html } from '../text/html';
import { negotiateLanguage } from '../text/language';
import { sendPage } from '../text/page';
import { requestRecheck } from './schedule';

const MAX_WEBHOOK_BYTES = 1024 * 1024;

const RETURN_PAGE_TEXTS: Record<Language, { title: string; body: string }> = {
  en: { title: 'Back to Saldika', body: 'You can close this page. The app shows the result.' },
  es: {
    title: 'Vuelve a Saldika',
    body: 'Puedes cerrar esta página. La app muestra el resultado.',
  },
};

/** Neither route is trusted for a verdict: the payment is always looked up at the gateway. */
export function registerGatewayRoutes(api: Api, context: ServerContext): void {
  // The signature covers the exact bytes of the body.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.post(
    '/payments/webhook',
    { config: { isPublic: true }, bodyLimit: MAX_WEBHOOK_BYTES },
    async ({ body, headers }) => {
      const event = Buffer.isBuffer(body) && context.paymentGateway.verifyWebhook(body, headers);
      if (!event) throw new ApiError('unauthorized');
      if (event.paymentId !== null) {
        await requestRecheck(context.db, 'paymentId', [event.paymentId], context.clock.now());
        await wakePaymentMethodSetup(context.db, event.paymentId, context.clock.now());
      }
      return {};
    },
  );

  api.get(
    '/payments/return',
    {
      config: { isPublic: true },
      schema: { querystring: z.object({ to: createTextSchema(2000).optional() }) },
    },
    async (request, reply) => {
      const appUrl = request.query.to;
      if (appUrl !== undefined) {
        assertReturnUrlAllowed(context.settings, appUrl);
        return reply.redirect(new URL(appUrl).href, 303);
      }
      const language = negotiateLanguage(request);
      const { title, body } = RETURN_PAGE_TEXTS[language];
      return sendPage(reply, { language, title, content: html`<p>${body}</p>` });
    },
  );
}
