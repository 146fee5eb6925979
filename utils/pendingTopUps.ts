import type { PendingTopUp } from '../domain/schemas/cards';

/** The amount that `topUps` add to the wallet, which excludes passes. */
export function sumWalletCents(topUps: PendingTopUp[]): number {
  return topUps
    .filter(({ kind }) => kind === 'wallet')
    .reduce((sum, { amountCents }) => sum + amountCents, 0);
}
