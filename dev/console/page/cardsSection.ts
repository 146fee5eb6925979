import { groupCardDigits } from '../../../domain/cardNumber';
import type { CardSnapshot } from '../../../server/gateways/cardSystem';
import { formatCalendarDate } from '../../../server/text/dates';
import { html, type Html } from '../../../server/text/html';
import { formatMoney } from '../../../server/text/money';
import type { ConsoleContext } from '../context';
import { joinHtml, renderButton, renderSection, type ConsoleRequest } from './controls';
import { buildPhoneRequest, DEFAULT_PHONE_ID } from './phoneSection';

const MAX_SHOWN_CARD_COUNT = 60;

function renderPills(card: CardSnapshot): Html {
  const orderCount = card.openOrderIds.length;
  const pills = [html`<span class="pill ${card.status}">${card.status}</span>`];
  if (card.passName && card.passExpiry) {
    const expiry = formatCalendarDate(card.passExpiry, 'en');
    pills.push(html`<span class="pill">${card.passName} to ${expiry}</span>`);
  }
  if (orderCount > 0)
    pills.push(html`<span class="pill waiting">${`${orderCount} to load`}</span>`);
  return joinHtml(pills);
}

function renderCardButtons(card: CardSnapshot, isOnPhone: boolean): Html {
  const path = `/cards/${card.number}`;
  const buildUpdate = (body: object): ConsoleRequest => ({ method: 'PATCH', path, body });
  const phoneButton = isOnPhone
    ? renderButton('Take off phone', buildPhoneRequest({ cardNumber: null }))
    : renderButton('Lay on phone', buildPhoneRequest({ cardNumber: card.number }));
  return joinHtml([
    renderButton('Ride a bus', { method: 'POST', path: `${path}/ride` }, 'primary'),
    card.isPhysical ? phoneButton : html``,
    renderButton('Kiosk +€5', {
      method: 'POST',
      path: `${path}/kiosk`,
      body: { amountCents: 500 },
    }),
    renderButton('Set to €1', buildUpdate({ walletBalanceCents: 100 })),
    card.status === 'blocked'
      ? renderButton('Unblock', buildUpdate({ status: 'active' }))
      : renderButton('Block', buildUpdate({ status: 'blocked' })),
  ]);
}

function renderCard(card: CardSnapshot, isOnPhone: boolean): Html {
  const { number } = card;
  const qrCode = html`<img src="/cards/${number}/qr.svg" alt="QR code of card ${number}" />`;
  const facts = [card.profileCode.replace('_', ' '), card.model === 'qr' ? 'QR' : card.model];
  if (!card.isPhysical) facts.push('virtual');
  return html`<article class="panel ${isOnPhone ? 'selected' : ''}" aria-label="Card ${number}">
    <div class="row">
      <div>
        <button class="copy" data-copy="${number}" title="Copy">${groupCardDigits(number)}</button>
        <p class="muted facts">${facts.join(' · ')}</p>
        <p class="balance">${formatMoney(card.walletBalanceCents, 'en')}</p>
      </div>
      <button class="qr" popovertarget="qr-${number}" title="Enlarge">${qrCode}</button>
      <div id="qr-${number}" popover>${qrCode}</div>
    </div>
    <div class="wrap">${renderPills(card)}</div>
    <div class="card-actions">${renderCardButtons(card, isOnPhone)}</div>
  </article>`;
}

export async function renderCardsSection(context: ConsoleContext): Promise<Html> {
  const cards = (await context.cardSystem.controls.listCards()).slice(-MAX_SHOWN_CARD_COUNT);
  const { cardNumber } = context.phones.getState(DEFAULT_PHONE_ID);
  const issueButton = renderButton('Issue a new card', { method: 'POST', path: '/cards' }, 'add');
  const tiles = cards.map((card) => renderCard(card, card.number === cardNumber));
  return renderSection('Cards', joinHtml([...tiles, issueButton]), 'cards');
}
