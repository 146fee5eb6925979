import { formatDateTime } from '../../../server/text/dates';
import { html, type Html } from '../../../server/text/html';
import type { ReceivedMessage } from '../../mail/startMailInbox';
import { TEST_LOGINS } from '../../samples/sampleData';
import type { ConsoleContext } from '../context';
import { joinHtml, renderList, renderSection } from './controls';

const MAX_SHOWN_MESSAGE_COUNT = 20;

function renderMessage(message: ReceivedMessage, timeZone: string): Html {
  const code = /\b\d{6}\b/.exec(message.subject)?.[0];
  return html`<div class="row message">
    <details>
      <summary>
        <b>${message.subject}</b>
        <span class="muted"
          >${message.to} · ${formatDateTime(message.receivedAt, timeZone, 'en')}</span
        >
      </summary>
      <pre>${message.text}</pre>
    </details>
    ${code ? html`<button data-copy="${code}">Copy code</button>` : ''}
  </div>`;
}

export async function renderInboxSection({ mail, cardSystem }: ConsoleContext): Promise<Html> {
  const { timeZone } = cardSystem.controls.getConfig();
  const messages = (await mail.listMessages()).slice(0, MAX_SHOWN_MESSAGE_COUNT);
  const rows = messages.map((message) => renderMessage(message, timeZone));
  const emptyText = 'Nothing yet. Ask the app for a sign-in code, and it arrives here.';
  return renderSection('Inbox', renderList(rows, emptyText), 'panel inbox');
}

export function renderLoginsSection(): Html {
  const rows = TEST_LOGINS.map(
    ({ email, summary }) =>
      html`<div>
        <button class="copy" data-copy="${email}" title="Copy">${email}</button>
        <p class="muted">${summary}</p>
      </div>`,
  );
  return renderSection('Test logins', joinHtml(rows), 'panel logins');
}
