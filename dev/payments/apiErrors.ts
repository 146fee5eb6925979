/** HTTP status and code of each error, as Hyperswitch sends them. */
const ERRORS = {
  duplicate_id: [400, 'HE_01'],
  not_found: [404, 'HE_02'],
  unauthorized: [401, 'IR_01'],
  invalid_request: [400, 'IR_06'],
  refund_exceeds_capture: [400, 'IR_13'],
  unexpected_state: [400, 'IR_14'],
  precondition_failed: [400, 'IR_16'],
} as const;

export class PaymentsApiError extends Error {
  readonly statusCode: number;
  readonly code: string;

  constructor(kind: keyof typeof ERRORS, message: string) {
    super(message);
    [this.statusCode, this.code] = ERRORS[kind];
  }
}
