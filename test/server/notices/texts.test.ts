import { describe, expect, test } from 'vitest';
import { LANGUAGES, type Language } from '../../../domain/limits';
import { ruleStatusSchema } from '../../../domain/schemas/chargeRules';
import { noticeSchema } from '../../../domain/schemas/notices';
import type { NoticeContent } from '../../../server/notices/noticeContent';
import { renderNotice, type StoredNotice } from '../../../server/notices/renderNotice';

const TOP_UP = { amountCents: 1000, passName: null, isAutomatic: false };
const PAUSE_REASONS = ruleStatusSchema.shape.pauseReason.unwrap().options;
const AUTOMATIC_CONTENTS: NoticeContent[] = [
  { kind: 'auto_charge_made', ...TOP_UP, isAutomatic: true },
  { kind: 'auto_charge_made', ...TOP_UP, isAutomatic: true, passName: 'Mensual' },
  { kind: 'top_up_refunded', ...TOP_UP, isAutomatic: true, reason: 'not_collected' },
  { kind: 'rule_replaced', ruleKind: 'pass' },
  { kind: 'monthly_limit_reached', limitCents: 3000 },
  ...PAUSE_REASONS.map((reason) => ({ kind: 'rule_paused', ruleKind: 'wallet', reason }) as const),
];
const SERVICE_CONTENTS: NoticeContent[] = [
  { kind: 'top_up_applied', ...TOP_UP },
  { kind: 'top_up_uncollected', ...TOP_UP, passName: 'Mensual' },
  { kind: 'top_up_refunded', ...TOP_UP, reason: 'cancelled' },
  { kind: 'low_balance', balanceCents: -40 },
  { kind: 'pass_ending', passName: 'Mensual', endDate: '2027-01-31' },
  { kind: 'card_expiring', expiryDate: '2027-01-31' },
  { kind: 'role_changed', role: 'holder' },
  { kind: 'role_changed', role: 'approved' },
  { kind: 'role_changed', role: 'linked' },
  { kind: 'card_linked_by_other' },
  { kind: 'access_requested' },
  { kind: 'link_removed' },
  { kind: 'card_lost' },
  { kind: 'card_found' },
];
const CARD_CONTENTS = [...AUTOMATIC_CONTENTS, ...SERVICE_CONTENTS];

function renderContent(content: NoticeContent, language: Language, alias: string | null = null) {
  return renderNotice({ content, alias, cardNumber: '614757428733' } as StoredNotice, language);
}

test('the examples cover every kind of notice that is about a transit card', () => {
  const coveredKinds = CARD_CONTENTS.map(({ kind }) => kind);
  const otherKinds = noticeSchema.shape.kind.options.filter((kind) => !coveredKinds.includes(kind));
  expect(otherKinds).toEqual(['payment_method_expiring', 'operator_message']);
});

test.each([
  ['auto_recharge', AUTOMATIC_CONTENTS],
  ['service', SERVICE_CONTENTS],
])('the type %s goes to the right notices', (type, contents) => {
  for (const content of contents)
    expect(renderContent(content, 'en').type, content.kind).toBe(type);
});

describe.each(LANGUAGES)('in %s', (language) => {
  test('a notice names its card by alias', () => {
    for (const content of CARD_CONTENTS)
      expect(renderContent(content, language, '<b>$& 🚌').body).toContain('<b>$& 🚌');
  });

  test('a notice names a card with no alias by its masked number', () => {
    for (const content of CARD_CONTENTS)
      expect(renderContent(content, language).body).toContain(' ••••\u00A08733');
  });
});

test('every notice and pause reason has its own text in each language', () => {
  const bodies = LANGUAGES.flatMap((language) =>
    CARD_CONTENTS.map((content) => renderContent(content, language).body),
  );
  expect(new Set(bodies).size).toBe(bodies.length);
  expect(bodies.join()).not.toMatch(/undefined|null|NaN/);
});

test('a paused rule gives its reason and its fix', () => {
  const content = {
    kind: 'rule_paused',
    ruleKind: 'wallet',
    reason: 'payment_method_expired',
  } as const;
  expect(renderContent(content, 'en', 'Ana').body).toBe(
    'Auto-recharge is paused for card “Ana”. Your bank card has expired. Choose another payment method, then turn it on again.',
  );
});

test.each([
  ['en', '€4.50', '31 Jan 2027'],
  ['es', '4,50\u00a0€', '31 ene 2027'],
] as const)('in %s amounts read %s and dates %s', (language, amount, date) => {
  expect(renderContent({ kind: 'low_balance', balanceCents: 450 }, language).body).toContain(
    amount,
  );
  expect(
    renderContent({ kind: 'card_expiring', expiryDate: '2027-01-31' }, language).body,
  ).toContain(date);
});
