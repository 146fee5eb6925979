import { join } from 'node:path';
import staticFiles from '@fastify/static';
import type { Api } from '../../../server/http/api';
import { formatDateTime } from '../../../server/text/dates';
import { html, type Html } from '../../../server/text/html';
import { registerStaticRoutes } from '../../../server/text/staticRoutes';
import type { ConsoleContext } from '../context';
import { renderBankSection } from './bankSection';
import { renderCardsSection } from './cardsSection';
import { joinHtml, renderButton } from './controls';
import { renderInboxSection, renderLoginsSection } from './inboxSection';
import {
  renderNoticeSection,
  renderPricesSection,
  renderServicesSection,
} from './operatorSections';
import { renderPhoneSection } from './phoneSection';

const SKIPPED_MINUTES_BY_LABEL = {
  '+15 min': 15,
  '+1 hour': 60,
  '+1 day': 24 * 60,
  '+7 days': 7 * 24 * 60,
  '+30 days': 30 * 24 * 60,
};

function renderHeader({ clock, cardSystem }: ConsoleContext): Html {
  const { timeZone } = cardSystem.controls.getConfig();
  const skipButtons = Object.entries(SKIPPED_MINUTES_BY_LABEL).map(([label, advanceMinutes]) =>
    renderButton(label, { method: 'POST', path: '/clock', body: { advanceMinutes } }),
  );
  return html`<header>
    <h1>Saldika <span>dev console</span></h1>
    <p data-region="Clock"><b>${formatDateTime(clock.now(), timeZone, 'en')}</b> ${timeZone}</p>
    <div class="wrap" role="group" aria-label="Skip time">${joinHtml(skipButtons)}</div>
  </header>`;
}

async function renderPage(context: ConsoleContext): Promise<Html> {
  const mainSections = [renderLoginsSection(), await renderCardsSection(context)];
  const sideSections = [
    await renderInboxSection(context),
    renderPhoneSection(context),
    renderServicesSection(context),
    await renderBankSection(context),
    renderNoticeSection(),
    renderPricesSection(context),
  ];
  return html`<!doctype html>
    <html lang="en">
      <meta charset="utf-8" />
      <meta name="viewport" content="width=device-width, initial-scale=1" />
      <title>Saldika dev console</title>
      <link rel="icon" href="/static/logo.svg" />
      <link rel="stylesheet" href="/public/console.css" />
      <script type="module" src="/public/console.js"></script>
      ${renderHeader(context)}
      <main>
        <div class="side">${joinHtml(sideSections)}</div>
        <div>${joinHtml(mainSections)}</div>
      </main>
      <p id="status" role="status"></p>
    </html>`;
}

export async function registerPageRoutes(api: Api, context: ConsoleContext): Promise<void> {
  await registerStaticRoutes(api);
  await api.register(staticFiles, { root: join(__dirname, 'public'), prefix: '/public/' });
  api.get('/', async (_request, reply) => {
    const page = await renderPage(context);
    return reply.type('text/html; charset=utf-8').send(page.markup);
  });
}
