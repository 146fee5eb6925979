import { toString as renderQrCode } from 'qrcode';
import { z } from 'zod';
import { centsSchema } from '../../domain/schemas/common';
import { passProductSchema } from '../../domain/schemas/config';
import type { Api } from '../../server/http/api';
import { cardFieldsSchema } from '../card-system/cardFields';
import type { ConsoleContext } from './context';

export const apduRequestSchema = z.object({ command: z.string().regex(/^([0-9a-f]{2})+$/i) });

const params = z.object({ number: z.string() });
const rideSchema = z.object({ fareCents: centsSchema.optional() }).nullish();
const kioskSchema = z.object({ amountCents: centsSchema });
const noticeSchema = z.object({ title: z.string().min(1).max(500), body: z.string().max(10_000) });
const productParams = z.object({ id: z.string() });
const productChangesSchema = passProductSchema.omit({ id: true }).partial();

/** What the operator, its buses and its kiosks do. */
export function registerCardRoutes(api: Api, context: ConsoleContext): void {
  const { controls } = context.cardSystem;

  api.get('/cards', () => controls.listCards());
  api.post('/cards', { schema: { body: cardFieldsSchema.nullish() } }, (request) =>
    controls.issueCard(request.body ?? {}),
  );
  api.get('/cards/:number', { schema: { params } }, (request) =>
    controls.getCard(request.params.number),
  );
  api.patch('/cards/:number', { schema: { params, body: cardFieldsSchema } }, (request) =>
    controls.updateCard(request.params.number, request.body),
  );
  api.post('/cards/:number/ride', { schema: { params, body: rideSchema } }, (request) =>
    controls.rideBus(request.params.number, request.body ?? {}),
  );
  api.post('/cards/:number/kiosk', { schema: { params, body: kioskSchema } }, (request) =>
    controls.loadAtKiosk(request.params.number, request.body.amountCents),
  );
  api.post(
    '/cards/:number/apdu',
    { schema: { params, body: apduRequestSchema } },
    async (request) => ({
      response: await controls.sendApdu(request.params.number, request.body.command),
    }),
  );
  api.get('/cards/:number/qr.svg', { schema: { params } }, (request, reply) => {
    const content = (controls.getConfig().cardLinkPrefix ?? '') + request.params.number;
    reply.type('image/svg+xml');
    return renderQrCode(content, { type: 'svg', margin: 2 });
  });

  api.get('/products', async () => controls.listProducts());
  api.patch(
    '/products/:id',
    { schema: { params: productParams, body: productChangesSchema } },
    (request) => controls.updateProduct(request.params.id, request.body),
  );
  api.post('/notices', { schema: { body: noticeSchema } }, async (request) => {
    await controls.publishNotice(request.body);
    return request.body;
  });
}
