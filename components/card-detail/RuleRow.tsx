import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import type { TopUpKind } from '../../domain/schemas/topUps';
import { useIsOffline } from '../../hooks/useIsOffline';
import { RULE_APPEARANCES } from '../charge-rules/ruleAppearances';
import { ListRow } from '../ui/ListRow';

const COLOR_BY_STATUS = { off: 'muted', active: 'success', paused: 'warning' } as const;
const ROUTE_BY_RULE_KIND = { wallet: 'auto-recharge', pass: 'pass-renewal' };

/** Shows the status of this account's rule and opens its screen. */
export function RuleRow({ card, ruleKind }: { card: Card; ruleKind: TopUpKind }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { status, isEnabledByOtherAccount } =
    ruleKind === 'wallet' ? card.autoRecharge : card.passRenewal;

  return (
    <ListRow
      {...RULE_APPEARANCES[ruleKind]}
      title={t(`autoRecharge.${ruleKind}.title`)}
      subtitle={isEnabledByOtherAccount ? t('autoRecharge.otherAccount.title') : undefined}
      value={isEnabledByOtherAccount ? undefined : t(`autoRecharge.status.${status}`)}
      valueColor={COLOR_BY_STATUS[status]}
      disabled={isOffline}
      onPress={() => router.navigate(`/cards/${card.id}/${ROUTE_BY_RULE_KIND[ruleKind]}`)}
    />
  );
}
