import { computeLuhnDigit } from '../../domain/cardNumber';
import type { Language } from '../../domain/limits';
import type { CardFields } from '../card-system/cardFields';

export interface SampleCard extends CardFields {
  number: string;
  /** Past rides, after one load at a kiosk for every third of them. */
  rideCount?: number;
  daysUntilCardExpiry?: number;
  daysUntilPassExpiry?: number;
}

export interface TestLogin {
  email: string;
  language: Language;
  summary: string;
  links: { card: SampleCard; alias: string | null; pendingTopUpCents?: number }[];
}

function createSampleCard(serial: number, fields: Omit<SampleCard, 'number'>): SampleCard {
  const payload = String(10_002_000_000 + serial);
  return { number: payload + computeLuhnDigit(payload), ...fields };
}

const COMMUTER_CARD = createSampleCard(1, {
  model: 'personalised',
  walletBalanceCents: 1840,
  passProductId: 'monthly-general',
  daysUntilPassExpiry: 12,
  rideCount: 12,
});
const CHILD_CARD = createSampleCard(2, {
  model: 'personalised',
  profileCode: 'child',
  walletBalanceCents: 120,
  rideCount: 6,
});
const SPARE_CARD = createSampleCard(3, { walletBalanceCents: 700, daysUntilCardExpiry: 20 });
export const UNLINKED_CARD = createSampleCard(4, { walletBalanceCents: 300, rideCount: 12 });

export const SAMPLE_CARDS: SampleCard[] = [
  UNLINKED_CARD,
  createSampleCard(5, { model: 'qr', walletBalanceCents: 950, rideCount: 3 }),
  createSampleCard(6, {
    model: 'personalised',
    profileCode: 'youth',
    walletBalanceCents: 460,
    passProductId: 'monthly-youth',
    daysUntilPassExpiry: 2,
    rideCount: 6,
  }),
  COMMUTER_CARD,
  CHILD_CARD,
  SPARE_CARD,
  createSampleCard(7, { model: 'personalised', profileCode: 'senior', walletBalanceCents: 14_200 }),
  createSampleCard(8, {
    model: 'personalised',
    profileCode: 'large_family',
    walletBalanceCents: -60,
  }),
  createSampleCard(9, { model: 'personalised', profileCode: 'other' }),
  createSampleCard(10, { model: 'qr', isPhysical: false, walletBalanceCents: 2000 }),
  createSampleCard(11, { status: 'blocked', walletBalanceCents: 1100 }),
  createSampleCard(12, { status: 'expired', walletBalanceCents: 250 }),
  createSampleCard(13, { status: 'unknown' }),
];

export const TEST_LOGINS: TestLogin[] = [
  {
    email: 'ana@example.com',
    language: 'en',
    summary: 'Three cards, a saved bank card, €10 pending',
    links: [
      { card: COMMUTER_CARD, alias: 'Commute' },
      { card: CHILD_CARD, alias: 'Lucía', pendingTopUpCents: 1000 },
      { card: SPARE_CARD, alias: null },
    ],
  },
  {
    email: 'marcos@example.com',
    language: 'es',
    summary: 'The second parent on Ana’s child card',
    links: [{ card: CHILD_CARD, alias: 'Lucía' }],
  },
  {
    email: 'new@example.com',
    language: 'en',
    summary: 'No cards, like any other address',
    links: [],
  },
];
