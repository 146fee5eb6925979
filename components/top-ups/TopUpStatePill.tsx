import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TopUp } from '../../domain/schemas/topUps';
import { getTopUpStatus } from '../../utils/topUpStatus';
import { StatusPill } from '../ui/StatusPill';
import { STATUS_APPEARANCES } from './statusAppearances';

export function TopUpStatePill({ topUp }: { topUp: TopUp }): ReactElement {
  const { t } = useTranslation();
  const status = getTopUpStatus(topUp);
  return <StatusPill label={t(`topUps.status.${status}`)} tone={STATUS_APPEARANCES[status].tone} />;
}
