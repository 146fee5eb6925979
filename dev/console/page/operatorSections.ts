import { CENTS_PER_EURO } from '../../../domain/limits';
import type { PassProduct } from '../../../domain/schemas/config';
import { html, type Html } from '../../../server/text/html';
import type { ConsoleContext } from '../context';
import { joinHtml, renderButton, renderChoice, renderSection } from './controls';

const FAULT_OPTIONS = {
  Works: null,
  Down: 'down',
  'No replies': 'drop_replies',
  Refuses: 'refuse',
};

export function renderServicesSection({ faults }: ConsoleContext): Html {
  const modes = {
    cardSystem: faults.cardSystem.mode,
    payments: faults.payments.mode,
    mail: faults.mail.mode,
  };
  const renderService = (label: string, service: keyof typeof modes): Html =>
    renderChoice(label, FAULT_OPTIONS, modes[service], (mode) => ({
      method: 'PUT',
      path: '/faults',
      body: { ...modes, [service]: mode },
    }));
  return renderSection(
    'Services',
    joinHtml([
      renderService('Card system', 'cardSystem'),
      renderService('Payments', 'payments'),
      renderService('Mail', 'mail'),
    ]),
  );
}

export function renderNoticeSection(): Html {
  return renderSection(
    'Service notice',
    html`<form class="stack">
      <label>Title <input name="title" required value="Line 12 is diverted" /></label>
      <label
        >Text <input name="body" required value="Buses skip Plaza Mayor until Sunday."
      /></label>
      ${renderButton('Send to all riders', { method: 'POST', path: '/notices' }, 'primary')}
    </form>`,
  );
}

function renderProduct({ id, name, priceCents }: PassProduct): Html {
  const euros = (priceCents / CENTS_PER_EURO).toFixed(2);
  return html`<form class="row">
    <label for="${id}">${name}</label>
    <input
      id="${id}"
      name="priceCents"
      type="number"
      min="0"
      step="0.01"
      value="${euros}"
      required
    />
    ${renderButton('Save', { method: 'PATCH', path: `/products/${id}` })}
  </form>`;
}

export function renderPricesSection({ cardSystem }: ConsoleContext): Html {
  const rows = cardSystem.controls.listProducts().map(renderProduct);
  return renderSection('Pass prices, in euros', joinHtml(rows));
}
