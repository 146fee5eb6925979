import type { TFunction } from 'i18next';

import { groupCardDigits, maskCardNumber } from '../../domain/cardNumber';
import type { Card } from '../../domain/schemas/cards';
import { countRides, hasValidPass, type RideContext } from '../../utils/cardReadiness';
import { getCardName, spellDigits, spellLastDigits } from '../../utils/cardText';
import { formatCalendarDate } from '../../utils/dates';
import { formatMoney } from '../../utils/money';

interface HeroTexts {
  name: string;
  number: string;
  profile: string;
  balance: string;
  rides: string | null;
  pass: string | null;
  spokenSummary: string;
}

export function getHeroTexts(
  t: TFunction,
  card: Card,
  { context, showFullNumber }: { context: RideContext | undefined; showFullNumber: boolean },
): HeroTexts {
  const name = getCardName(card);
  const number = showFullNumber ? groupCardDigits(card.number) : maskCardNumber(card.number);
  const profile = t(`cards.profile.${card.profileCode}`);
  const balance = formatMoney(card.walletBalanceCents);
  const rides = context ? getRidesText(t, card, context) : null;
  const pass = getPassText(t, card, context);

  const spokenParts = [
    name,
    `${t('cards.balance')} ${balance}`,
    rides,
    pass,
    t(`cards.status.${card.status}`),
    card.lostAt && t('cards.reportedLost'),
    profile,
    showFullNumber
      ? t('cards.spokenNumber', { digits: spellDigits(card.number) })
      : spellLastDigits(card.number),
  ];
  const spokenSummary = spokenParts.filter(Boolean).join('. ');
  return { name, number, profile, balance, rides, pass, spokenSummary };
}

function getRidesText(t: TFunction, card: Card, context: RideContext): string | null {
  const count = countRides(card, context);
  if (count === null || card.status !== 'active' || hasValidPass(card, context)) return null;
  return t('cards.rides', { count });
}

function getPassText(t: TFunction, card: Card, context: RideContext | undefined): string | null {
  const { passName, passExpiry, queuedPass } = card;
  // A stored card can be older than the first day of its queued renewal.
  const hasRenewalStarted = context && queuedPass && queuedPass.startDate <= context.today;
  const pass = hasRenewalStarted ? queuedPass : { passName, endDate: passExpiry };
  if (pass.endDate === null) return null;

  const values = { name: pass.passName ?? t('cards.pass'), date: formatCalendarDate(pass.endDate) };
  const hasEnded = context && pass.endDate < context.today;
  return hasEnded ? t('cards.passEnded', values) : t('cards.passUntil', values);
}
