import type { Rider } from '../../support/rider';
import { getRelativeDate } from '../../support/scenarios';
import type { TestBackend } from '../../support/testBackend';

/** Links a personalised card whose €40 monthly pass ends in `remainingDayCount` days. */
export async function linkCardWithPass(
  harness: TestBackend,
  rider: Rider,
  remainingDayCount: number,
) {
  return rider.linkNewCard({
    model: 'personalised',
    isPersonalised: true,
    passProductId: 'monthly-general',
    passExpiry: await getRelativeDate(harness, remainingDayCount),
  });
}
