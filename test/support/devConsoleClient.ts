import type { Books } from '../../dev/console/paymentRoutes';
import type { PhoneState } from '../../dev/console/phones';
import type { BankCardId, MethodBehavior } from '../../dev/payments/bankCards';
import type { CheckoutOutcome } from '../../dev/payments/checkout';
import type { RefundStatus } from '../../dev/payments/tables';
import type { FaultMode } from '../../dev/stand-in/faults';
import type { CardFacts } from '../../domain/schemas/cards';
import { createApiClient, getSuccessBody } from './apiClient';
import { waitUntil } from './waitUntil';

const SIGN_IN_CODE_PATTERN = /\b\d{6}\b/;

/** Each method throws unless the console answers with 2xx. */
export function createDevConsoleClient(consoleUrl: string) {
  const client = createApiClient(consoleUrl);
  const usedCodes = new Set<string>();
  const callRoute = (method: string, path: string, body?: unknown) =>
    getSuccessBody(client.sendRequest(method, path, body));

  function getMail(to: string): Promise<{ subject: string; text: string }[]> {
    return callRoute('GET', `/mail?to=${encodeURIComponent(to)}`);
  }

  /** Newest first. */
  async function listSignInCodes(to: string): Promise<string[]> {
    return (await getMail(to)).flatMap(({ subject }) => SIGN_IN_CODE_PATTERN.exec(subject) ?? []);
  }

  return {
    getMail,
    listSignInCodes,
    /** Waits until the newest code for `to` is one that this client has not returned before. */
    async waitForSignInCode(to: string): Promise<string> {
      const code = await waitUntil(async () => {
        const [newestCode] = await listSignInCodes(to);
        return usedCodes.has(`${to} ${newestCode}`) ? undefined : newestCode;
      });
      usedCodes.add(`${to} ${code}`);
      return code;
    },
    issueCard: (fields: Partial<CardFacts> = {}): Promise<CardFacts> =>
      callRoute('POST', '/cards', fields),
    getCard: (number: string): Promise<CardFacts> => callRoute('GET', `/cards/${number}`),
    updateCard: (number: string, fields: Partial<CardFacts>): Promise<CardFacts> =>
      callRoute('PATCH', `/cards/${number}`, fields),
    ride: (number: string, fareCents?: number): Promise<CardFacts> =>
      callRoute('POST', `/cards/${number}/ride`, { fareCents }),
    loadAtKiosk: (number: string, amountCents: number): Promise<CardFacts> =>
      callRoute('POST', `/cards/${number}/kiosk`, { amountCents }),
    transmitApdu: async (number: string, command: string): Promise<string> =>
      (await callRoute('POST', `/cards/${number}/apdu`, { command })).response,
    completeCheckout: (
      checkoutUrl: string,
      outcome: CheckoutOutcome = 'pay',
      bankCardId?: BankCardId,
    ) => callRoute('POST', '/checkout', { checkoutUrl, outcome, bankCardId }),
    sendNotice: (title: string, body: string) => callRoute('POST', '/notices', { title, body }),
    advanceClock: (advanceMinutes: number) => callRoute('POST', '/clock', { advanceMinutes }),
    setFaults: (faults: { cardSystem?: FaultMode; payments?: FaultMode; mail?: FaultMode }) =>
      callRoute('PUT', '/faults', faults),
    getBooks: (number: string): Promise<Books> => callRoute('GET', `/books?card=${number}`),
    setSavedMethodBehavior: (email: string, behavior: MethodBehavior) =>
      callRoute('PATCH', '/saved-methods', { email, behavior }),
    /** Any outcome but `pending` also settles the refunds that are pending. */
    setRefundOutcome: (outcome: RefundStatus) => callRoute('PUT', '/refunds', { outcome }),
    captureLate: (paymentRef: string) => callRoute('POST', `/payments/${paymentRef}/late-capture`),
    setProductPrice: (id: string, priceCents: number) =>
      callRoute('PATCH', `/products/${id}`, { priceCents }),
    updatePhone: (phoneId: string, changes: Partial<PhoneState>): Promise<PhoneState> =>
      callRoute('PATCH', `/phones/${phoneId}`, changes),
  };
}

export type DevConsoleClient = ReturnType<typeof createDevConsoleClient>;
