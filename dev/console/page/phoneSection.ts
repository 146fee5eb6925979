import { groupCardDigits } from '../../../domain/cardNumber';
import { html, type Html } from '../../../server/text/html';
import type { ConsoleContext } from '../context';
import type { PhoneState } from '../phones';
import {
  joinHtml,
  renderButton,
  renderChoice,
  renderSection,
  type ConsoleRequest,
} from './controls';

export const DEFAULT_PHONE_ID = 'default';

export function buildPhoneRequest(body: Partial<PhoneState>): ConsoleRequest {
  return { method: 'PATCH', path: `/phones/${DEFAULT_PHONE_ID}`, body };
}

function renderReader(cardNumber: string | null): Html {
  if (cardNumber === null) return html`<p class="row muted">No card lies on the phone.</p>`;
  return html`<div class="row">
    <span><b>${groupCardDigits(cardNumber)}</b> lies on the phone.</span>
    ${renderButton('Take off', buildPhoneRequest({ cardNumber: null }))}
  </div>`;
}

export function renderPhoneSection({ phones }: ConsoleContext): Html {
  const state = phones.getState(DEFAULT_PHONE_ID);

  function renderSetting<Key extends keyof PhoneState>(
    label: string,
    key: Key,
    options: Record<string, PhoneState[Key]>,
  ): Html {
    return renderChoice(label, options, state[key], (value) => buildPhoneRequest({ [key]: value }));
  }

  return renderSection(
    'Phone',
    joinHtml([
      renderReader(state.cardNumber),
      renderSetting('Pull card away', 'removeCardAt', {
        Never: null,
        'Before commit': 'before_commit',
        'After commit': 'after_commit',
      }),
      renderSetting('NFC', 'nfc', { On: 'on', Off: 'off', Absent: 'absent' }),
      renderSetting('Push permission', 'pushPermission', { Granted: 'granted', Denied: 'denied' }),
    ]),
  );
}
