/** A stand-in refused a request or a control. Fastify answers with `statusCode` and the message. */
export class ControlError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
    this.name = 'ControlError';
  }
}
