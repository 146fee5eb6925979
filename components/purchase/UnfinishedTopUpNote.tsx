import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { useResource } from '../../hooks/useResource';
import { getTopUpResource } from '../../stores/topUpsStore';
import { formatMoney } from '../../utils/money';
import { getTopUpCardName } from '../../utils/topUpText';
import type { Action } from '../ui/action';
import { Banner } from '../ui/Banner';

/** Describes an unpaid or unwritten top-up. */
export function UnfinishedTopUpNote({
  topUp,
  action,
}: {
  topUp: TopUp;
  action?: Action;
}): ReactElement {
  const { t } = useTranslation();
  // Reading the top-up makes the server ask the gateway, and a change refreshes the overview.
  useResource(getTopUpResource(topUp.id));

  const cause = topUp.state === 'pending_payment' ? 'unpaid' : 'unwritten';
  const values = { amount: formatMoney(topUp.amountCents), name: getTopUpCardName(topUp) };
  return (
    <Banner
      kind="warning"
      icon="time-outline"
      title={t('purchase.unfinished.title')}
      message={t(`purchase.unfinished.${cause}`, values)}
      action={action}
    />
  );
}
