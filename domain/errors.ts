/** Every API error code with its HTTP status and default message. The app translates by code. */
export const API_ERRORS = {
  invalid_request: [400, 'The request is malformed'],
  unauthorized: [401, 'The token is missing, expired or revoked'],
  not_found: [404, 'The resource does not exist'],
  payload_too_large: [413, 'The request body exceeds the size limit'],
  unsupported_media_type: [415, 'The content type is not supported'],
  rate_limited: [429, 'The rate limit is exceeded'],
  internal_error: [500, 'Internal server error'],
  service_unavailable: [503, 'The server is temporarily unavailable'],
  card_system_unavailable: [503, 'The card system is unavailable'],
  payments_unavailable: [503, 'The payment gateway is unavailable'],
  mail_unavailable: [503, 'The mail server is unavailable'],

  email_invalid: [400, 'email is not an e-mail address'],
  code_malformed: [400, 'code must be six digits'],
  code_invalid: [400, 'code is wrong or expired'],
  passkey_invalid: [400, 'The passkey response, challenge or hand-off code is invalid'],
  return_url_not_allowed: [422, 'The return URL is not on the allow-list'],

  card_number_characters: [422, 'number must contain only digits'],
  card_number_length: [422, 'number has the wrong length'],
  card_number_check_digit: [422, 'number fails the check digit'],
  qr_not_a_card: [422, 'The QR code does not hold a transit card number'],
  alias_too_long: [422, 'alias exceeds 40 characters'],
  alias_characters: [422, 'alias contains control characters'],
  card_already_linked: [409, 'Card already linked'],
  card_unknown: [422, 'The card system does not know this card'],
  card_blocked: [422, 'The card is blocked'],
  card_expired: [422, 'The card is expired'],
  card_not_physical: [422, 'The card is not a physical card'],
  card_limit_reached: [422, 'The account has the maximum number of linked cards'],
  card_lost: [409, 'The card is reported lost'],
  holder_only: [403, 'Only the holder of the card may do this'],
  approval_required: [403, 'The holder of the card has not approved this account'],
  photo_invalid: [422, 'photo is not a readable JPEG, PNG or WebP image'],
  photo_unreadable: [422, 'photo shows no readable card number'],

  amount_invalid: [422, 'The amount is not a number'],
  amount_not_whole: [422, 'The amount must be a whole number of euros'],
  amount_below_minimum: [422, 'The amount is below the minimum top-up'],
  amount_above_maximum: [422, 'The amount is above the maximum top-up'],
  balance_cap_exceeded: [422, 'The balance, open top-ups and this amount exceed the balance cap'],
  pass_unknown: [422, 'passProductId is not a product on sale'],
  pass_requires_personalised_card: [422, 'Passes can be loaded only onto personalised cards'],
  pass_profile_not_allowed: [422, 'The product does not allow the profile of this card'],
  pass_starts_after_card_expiry: [422, 'The card expires on or before the start of the pass'],
  pass_already_queued: [409, 'Another pass is already queued or on its way to this card'],
  pass_price_changed: [422, 'The amount differs from the current price of the pass'],
  idempotency_key_reused: [422, 'idempotencyKey was already used with a different body'],
  top_up_not_cancellable: [409, 'The top-up is already on the card'],
  payment_method_expired: [422, 'The payment method is expired'],
  payment_method_required: [422, 'paymentMethodId is required when enabled is true'],

  threshold_too_high: [422, 'thresholdCents must be lower than the balance cap minus topUpCents'],
  monthly_limit_too_low: [422, 'monthlyLimitCents must be at least topUpCents'],
  rule_owned_by_other_account: [409, 'Another account has an enabled rule on this card'],
  pass_required: [422, 'The card has no pass to renew'],

  phone_not_approved: [422, 'phoneModel is not approved for NFC'],
  top_up_not_loadable: [409, 'The top-up is not paid, or is already settled'],
  nfc_step_out_of_order: [409, 'seq is not the current step of the NFC session'],
  nfc_session_expired: [410, 'The NFC session is expired'],

  period_invalid: [422, 'from must not be later than to'],
} as const satisfies Record<string, readonly [status: number, message: string]>;

export type ErrorCode = keyof typeof API_ERRORS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
}

export type ParseResult<Value> = { ok: true; value: Value } | { ok: false; code: ErrorCode };
