import { afterAll } from 'vitest';
import { z } from 'zod';
import { createCardSystemClient } from '../../server/gateways/cardSystemClient';
import { registerCardTests } from './cardTests';
import { registerNfcTests } from './nfcTests';
import { registerOrderTests } from './orderTests';

// The entry point of `npm run conformance`. Its variables differ from those of the server, so that
// a production environment can never be the target by accident.

const parsedSettings = z
  .object({
    CONFORMANCE_URL: z.url(),
    CONFORMANCE_API_KEY: z.string(),
    CONFORMANCE_CARD_NUMBER: z.string(),
    CONFORMANCE_APDU_URL: z.url().optional(),
  })
  .safeParse(process.env);
if (!parsedSettings.success) {
  throw new Error(`See docs/operator-integration.md.\n${z.prettifyError(parsedSettings.error)}`);
}
const settings = parsedSettings.data;

const target = {
  cardSystem: createCardSystemClient({
    baseUrl: settings.CONFORMANCE_URL,
    apiKey: settings.CONFORMANCE_API_KEY,
  }),
  baseUrl: settings.CONFORMANCE_URL,
  cardNumber: settings.CONFORMANCE_CARD_NUMBER,
};

async function transceive(command: string) {
  const reply = await fetch(settings.CONFORMANCE_APDU_URL!, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ command }),
  });
  return z.object({ response: z.string() }).parse(await reply.json()).response;
}

afterAll(() => target.cardSystem.close());

registerCardTests(() => target);
registerOrderTests(() => target);
registerNfcTests(() => target, settings.CONFORMANCE_APDU_URL ? transceive : null);
