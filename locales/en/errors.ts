import type { ErrorCode } from '../../domain/errors';
import type { ClientErrorCode } from '../../types/errors';

export const errors: Record<ErrorCode | ClientErrorCode, string> = {
  offline: 'Offline. Check your connection and try again.',
  timeout: 'Saldika is taking too long to answer. Try again.',
  passkey_cancelled: 'The passkey step wasn’t completed. You can try again.',
  unexpected: 'Something went wrong. Try again.',

  invalid_request: 'We couldn’t accept those details. Check them and try again.',
  unauthorized: 'You’ve been signed out. Sign in again to continue.',
  not_found: 'This isn’t in your account any more.',
  payload_too_large: 'That’s too large to send.',
  unsupported_media_type: 'We can’t read that kind of file.',
  rate_limited: 'Too many attempts. Wait a while and try again.',
  internal_error: 'Something went wrong on our side. Try again.',
  service_unavailable: 'Saldika is busy right now. Try again in a moment.',
  card_system_unavailable:
    'The operator’s card system isn’t answering. Try again in a few minutes.',
  payments_unavailable: 'The payment service isn’t answering. Try again in a few minutes.',
  mail_unavailable: 'We couldn’t send the email. Try again in a few minutes.',

  email_invalid: 'Enter an email address, such as name@example.com.',
  code_malformed: 'The code has six digits.',
  code_invalid: 'That code is wrong or has expired. Try again, or ask for a new one.',
  passkey_invalid: 'We couldn’t verify that passkey. Try again.',
  return_url_not_allowed:
    'This copy of the app isn’t recognised by the server. Use the official app or website.',

  card_number_characters: 'A card number has only digits.',
  card_number_length: 'That number is too short or too long. Check the back of the card.',
  card_number_check_digit:
    'That number isn’t valid. Check each digit against the back of the card.',
  qr_not_a_card: 'That QR code isn’t a transit card.',
  alias_too_long: 'Use 40 characters or fewer.',
  alias_characters: 'The name can’t contain line breaks or control characters.',
  card_already_linked: 'Card already linked',
  card_unknown: 'The operator doesn’t recognise this card. Check the number.',
  card_blocked: 'This card is blocked. Contact the operator.',
  card_expired: 'This card has expired, so it can’t be topped up.',
  card_not_physical: 'This works only with a physical card.',
  card_limit_reached: 'Your account can’t hold more cards. Unlink one first.',
  card_lost: 'This card is reported lost. Mark it as found first.',
  holder_only: 'Only the card’s holder can do this.',
  approval_required: 'The card’s holder has to approve your access first.',
  photo_invalid: 'We couldn’t open that photo. Take another.',
  photo_unreadable: 'We couldn’t read a card number. Try again in good light, or type it.',

  amount_invalid: 'Enter an amount in euros, such as 10.',
  amount_not_whole: 'Enter whole euros, with no cents.',
  amount_below_minimum: 'That’s less than the minimum top-up.',
  amount_above_maximum: 'That’s more than the maximum top-up.',
  balance_cap_exceeded:
    'With its pending top-ups, this would take the card over its maximum balance.',
  pass_unknown: 'That pass is no longer on sale.',
  pass_requires_personalised_card: 'Passes can be loaded only onto personalised cards.',
  pass_profile_not_allowed: 'That pass isn’t available for this card’s profile.',
  pass_starts_after_card_expiry: 'The card expires before this pass would start.',
  pass_already_queued: 'This card already has a pass waiting to start.',
  pass_price_changed: 'The price of this pass has changed. Check the new price before paying.',
  idempotency_key_reused: 'This purchase was already sent with other details. Start a new one.',
  top_up_not_cancellable: 'This top-up is already on the card, so it can’t be cancelled.',
  payment_method_expired: 'That payment method has expired. Choose another.',
  payment_method_required: 'Choose a payment method.',

  threshold_too_high: 'The threshold plus the top-up must stay under the card’s maximum balance.',
  monthly_limit_too_low: 'The monthly limit must cover at least one top-up.',
  rule_owned_by_other_account:
    'Another account already does this for the card. Only the holder can take it over.',
  pass_required: 'This card has no pass to renew.',

  phone_not_approved: 'The operator hasn’t approved this phone for NFC.',
  top_up_not_loadable: 'This top-up isn’t waiting to be loaded.',
  nfc_step_out_of_order: 'The card read was interrupted. Hold the card to the phone again.',
  nfc_session_expired: 'The card read took too long. Hold the card to the phone again.',

  period_invalid: 'The start date can’t be after the end date.',
};
