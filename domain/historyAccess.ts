import type { LinkRole } from './schemas/cards';

/** Trips and card top-ups reveal where a rider has been, so linking a card does not grant them. */
export function canReadHistory(role: LinkRole): role is 'holder' | 'approved' {
  return role === 'holder' || role === 'approved';
}
