import type { ServerDependencies } from '../context';
import { createCardSystemClient } from './cardSystemClient';
import {
  createHyperswitchGateway,
  type HyperswitchSettings,
} from './hyperswitch/hyperswitchGateway';
import { createSmtpSender, type SmtpSettings } from './smtpSender';

export interface GatewaySettings {
  cardSystem: { baseUrl: string; apiKey: string; timeoutMs: number };
  hyperswitch: HyperswitchSettings;
  smtp: SmtpSettings;
}

export interface Gateways {
  clients: Pick<ServerDependencies, 'cardSystem' | 'paymentGateway' | 'messageSender'>;
  close(): Promise<void>;
}

/** Creates the clients of the three external services. None connects before its first call. */
export function createGateways(settings: GatewaySettings): Gateways {
  const cardSystem = createCardSystemClient(settings.cardSystem);
  const paymentGateway = createHyperswitchGateway(settings.hyperswitch);
  const messageSender = createSmtpSender(settings.smtp);
  return {
    clients: { cardSystem, paymentGateway, messageSender },
    async close() {
      messageSender.close();
      await Promise.all([cardSystem.close(), paymentGateway.close()]);
    },
  };
}
