// Runs in the browser. The server bundles it at start.
import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
  WebAuthnError,
} from '@simplewebauthn/browser';

/** Each names a data attribute of the error element, which holds the translated text. */
type ErrorName = 'failure' | 'refusal' | 'duplicate' | 'unsupported' | 'unreachable' | 'expired';

class RequestError extends Error {
  constructor(readonly errorName: ErrorName) {
    super(errorName);
  }
}

const errorMessage = document.getElementById('error') as HTMLParagraphElement;
const startButton = document.getElementById('start') as HTMLButtonElement;
const returnLink = document.getElementById('return') as HTMLAnchorElement;
const flow = new URLSearchParams(location.search).get('flow');

async function postJson<Reply>(
  path: string,
  fields: object,
  refusalName: ErrorName,
): Promise<Reply> {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ flow, ...fields }),
  }).catch(() => null);
  if (!response?.ok) throw new RequestError(response?.status === 400 ? refusalName : 'unreachable');
  return response.json();
}

function fetchOptions<Options>(): Promise<Options> {
  return postJson('/auth/passkey/options', {}, 'expired');
}

async function runCeremony(): Promise<{ redirectUrl: string }> {
  const credential =
    startButton.dataset.purpose === 'registration'
      ? await startRegistration({ optionsJSON: await fetchOptions() })
      : await startAuthentication({ optionsJSON: await fetchOptions() });
  return postJson('/auth/passkey/verify', { credential }, 'refusal');
}

function getErrorName(error: unknown): ErrorName {
  if (error instanceof RequestError) return error.errorName;
  const isDuplicate =
    error instanceof WebAuthnError && error.code === 'ERROR_AUTHENTICATOR_PREVIOUSLY_REGISTERED';
  return isDuplicate ? 'duplicate' : 'failure';
}

function showText(element: HTMLElement, dataAttribute: string): void {
  element.textContent = element.dataset[dataAttribute] ?? '';
  element.hidden = false;
}

function returnToApp(redirectUrl: string): void {
  // A browser may open an app only after a tap, so the link offers the same URL.
  startButton.hidden = true;
  returnLink.href = redirectUrl;
  showText(returnLink, 'finished');
  returnLink.focus();
  location.replace(redirectUrl);
}

startButton.addEventListener('click', async () => {
  // Not `disabled`, which would drop the keyboard focus.
  if (startButton.hasAttribute('aria-disabled')) return;
  startButton.setAttribute('aria-disabled', 'true');
  errorMessage.hidden = true;
  try {
    returnToApp((await runCeremony()).redirectUrl);
  } catch (error) {
    showText(errorMessage, getErrorName(error));
    showText(startButton, 'retry');
    startButton.removeAttribute('aria-disabled');
  }
});

if (!browserSupportsWebAuthn()) {
  showText(errorMessage, 'unsupported');
  startButton.hidden = true;
}
