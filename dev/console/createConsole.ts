import cors from '@fastify/cors';
import type { Api } from '../../server/http/api';
import { createHttpServer } from '../stand-in/httpServer';
import { registerCardRoutes } from './cardRoutes';
import type { ConsoleContext } from './context';
import { registerEnvironmentRoutes } from './environmentRoutes';
import { registerPageRoutes } from './page/pageRoutes';
import { registerPaymentRoutes } from './paymentRoutes';
import { registerPhoneRoutes } from './phoneRoutes';

export async function createConsole(context: ConsoleContext): Promise<Api> {
  const api = createHttpServer();
  const { appUrls } = context.server.context.settings;
  await api.register(cors, {
    origin: async (origin?: string) => appUrls.includes(`${origin}/`),
    methods: ['GET', 'POST', 'PUT', 'PATCH'],
  });
  registerEnvironmentRoutes(api, context);
  registerCardRoutes(api, context);
  registerPaymentRoutes(api, context);
  registerPhoneRoutes(api, context);
  await registerPageRoutes(api, context);
  return api;
}
