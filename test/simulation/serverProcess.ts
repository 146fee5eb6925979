import type { ServerDependencies } from '../../server/context';
import { createContext } from '../../server/createContext';
import { createServer, type Server } from '../../server/createServer';
import type { CardSnapshot, CardSystem } from '../../server/gateways/cardSystem';
import type { ExternalService } from '../../server/gateways/gatewayError';
import type { PaymentGateway } from '../../server/gateways/paymentGateway';
import type { AdmissionAudit } from './admissionAudit';
import type { Network } from './network';

export interface ServerProcess {
  /** Resolves to null if the process crashes during `job`. It is then restarted. */
  runJob<Result>(job: (server: Server) => Promise<Result>): Promise<Result | null>;
  close(): Promise<void>;
}

/** One instance of the real server, with each external call routed through `network`. */
export async function startServerProcess(
  realDependencies: ServerDependencies,
  network: Network,
  audit: AdmissionAudit,
): Promise<ServerProcess> {
  const cardsReadInJob = new Map<string, CardSnapshot>();
  let abortJob: (result: null) => void;

  /**
   * The caller stays suspended for ever, so none of its `catch` or `finally` blocks runs. A new
   * context replaces all that the process held in memory.
   */
  function crash(): Promise<never> {
    Object.assign(server.context, createContext(dependencies));
    abortJob(null);
    return new Promise(() => {});
  }

  function routeThroughNetwork<Client extends object>(service: ExternalService, client: Client) {
    const entries = Object.entries(client).map(([name, method]) => [
      name,
      async (...parameters: unknown[]) => {
        await audit.checkNewTopUps(cardsReadInJob);
        const execute = () => method(...parameters);
        return network.sendCall({ service, name, parameters, execute, crash });
      },
    ]);
    return Object.fromEntries(entries) as Client;
  }

  const routedCardSystem = routeThroughNetwork('card_system', realDependencies.cardSystem);
  const cardSystem: CardSystem = {
    ...routedCardSystem,
    async getCards(cardNumbers) {
      const cards = await routedCardSystem.getCards(cardNumbers);
      for (const card of cards) cardsReadInJob.set(card.number, card);
      return cards;
    },
  };
  const paymentGateway: PaymentGateway = {
    ...routeThroughNetwork('payments', realDependencies.paymentGateway),
    verifyWebhook: realDependencies.paymentGateway.verifyWebhook,
    // Deletions that are due together run in no fixed order, so a fault drawn for each would not
    // replay. They move no money, and fail only in an outage.
    async deleteSavedMethod(gatewayMethodId) {
      network.throwIfDown('payments');
      await realDependencies.paymentGateway.deleteSavedMethod(gatewayMethodId);
    },
  };
  const dependencies = { ...realDependencies, cardSystem, paymentGateway };
  const server = await createServer(dependencies);

  return {
    async runJob(job) {
      const crashed = new Promise<null>((resolve) => (abortJob = resolve));
      const result = await Promise.race([job(server), crashed]);
      await audit.checkNewTopUps(cardsReadInJob);
      cardsReadInJob.clear();
      return result;
    },
    // Not `server.close`, which would wait for a job that a failed run has left suspended.
    close: () => server.api.close(),
  };
}
