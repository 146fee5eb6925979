import { CURRENCY } from '../../../domain/limits';
import type { HttpClient } from '../httpClient';
import type { PaymentRequest } from '../paymentGateway';
import { parseUnlessNotFound } from './lookups';
import { methodListSchema } from './replies';

function buildCheckoutFields(request: PaymentRequest): object {
  const isSetup = request.amountCents === 0;
  return {
    payment_link: true,
    payment_link_config: {
      enabled_saved_payment_method: request.gatewayMethodId !== null,
      is_setup_mandate_flow: isSetup,
      skip_status_screen: true,
    },
    setup_future_usage: request.shouldSaveMethod ? 'off_session' : undefined,
    payment_type: isSetup ? 'setup_mandate' : undefined,
  };
}

/** Returns null if the method is gone or needs its security code, which only the page can take. */
async function fetchPaymentToken(
  client: HttpClient,
  request: PaymentRequest,
): Promise<string | null> {
  const path = `/customers/${request.customerId}/payment_methods`;
  const reply = await client.sendRequest({ method: 'GET', path });
  const method = parseUnlessNotFound(reply, methodListSchema)?.customer_payment_methods.find(
    (candidate) => candidate.payment_method_id === request.gatewayMethodId,
  );
  return method && !method.requires_cvv ? method.payment_token : null;
}

async function buildMethodFields(client: HttpClient, request: PaymentRequest): Promise<object> {
  if (request.gatewayMethodId === null) return buildCheckoutFields(request);
  // Hyperswitch accepts `recurring_details` only off session. A payer who is present pays with a
  // token, so that the bank sees a customer-initiated payment and may ask for authentication.
  if (request.isOffSession) {
    return {
      confirm: true,
      off_session: true,
      recurring_details: { type: 'payment_method_id', data: request.gatewayMethodId },
    };
  }
  const paymentToken = await fetchPaymentToken(client, request);
  if (paymentToken === null) return buildCheckoutFields(request);
  return { confirm: true, payment_method: 'card', payment_token: paymentToken };
}

/** Builds the body of `POST /payments`. */
export async function buildPaymentBody(
  client: HttpClient,
  request: PaymentRequest,
  profileId: string | undefined,
): Promise<object> {
  return {
    payment_id: request.id,
    profile_id: profileId,
    amount: request.amountCents,
    currency: CURRENCY,
    capture_method: 'automatic',
    customer_id: request.customerId,
    description: request.description,
    return_url: request.returnUrl,
    // Hyperswitch's default is `no_three_ds`, which European banks decline for a present payer.
    authentication_type: request.isOffSession ? undefined : 'three_ds',
    ...(await buildMethodFields(client, request)),
  };
}
