import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PauseReason } from '../../domain/schemas/chargeRules';
import type { TopUpKind } from '../../domain/schemas/topUps';
import type { Action } from '../ui/action';
import { Banner } from '../ui/Banner';

interface PauseBannerProps {
  ruleKind: TopUpKind;
  reason: PauseReason | null;
  /** A link to the rule's screen. Without one, the banner describes the fix. */
  action?: Action;
}

export function PauseBanner({ ruleKind, reason, action }: PauseBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!reason) return null;

  const cause = t(`autoRecharge.pause.${reason}.cause`);
  return (
    <Banner
      kind="warning"
      icon="pause-circle"
      title={t(`autoRecharge.${ruleKind}.pausedTitle`)}
      message={action ? cause : `${cause} ${t(`autoRecharge.pause.${reason}.fix`)}`}
      action={action}
    />
  );
}
