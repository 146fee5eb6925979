export type ExternalService = 'card_system' | 'payments' | 'mail';

/** An external call ended with no valid reply. The service may or may not have executed it. */
export class GatewayError extends Error {
  constructor(
    readonly service: ExternalService,
    message: string,
    options?: ErrorOptions,
  ) {
    super(`${service}: ${message}`, options);
    this.name = 'GatewayError';
  }
}
