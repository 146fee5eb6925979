import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CardActivityTabs } from '../../../components/card-detail/CardActivityTabs';
import { CardAlerts } from '../../../components/card-detail/CardAlerts';
import { CardScreen } from '../../../components/card-detail/CardScreen';
import { CardSettings } from '../../../components/card-detail/CardSettings';
import { CardSummary } from '../../../components/card-detail/CardSummary';
import { PendingTopUpPanel } from '../../../components/card-detail/PendingTopUpPanel';
import { RuleRow } from '../../../components/card-detail/RuleRow';
import { Deferred } from '../../../components/ui/Deferred';
import { Panel } from '../../../components/ui/Panel';
import { refreshCardDetail } from '../../../stores/cardDetailStore';

export default function CardDetailRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <CardScreen title={t('cardDetail.title')} onRefresh={refreshCardDetail}>
      {(card) => (
        <>
          <CardAlerts card={card} />
          <CardSummary card={card} />
          {card.pendingTopUps.map((topUp, index) => (
            <PendingTopUpPanel key={topUp.id ?? index} topUp={topUp} />
          ))}
          <Panel variant="ruled">
            <RuleRow card={card} ruleKind="wallet" />
          </Panel>
          <Deferred>
            <CardActivityTabs card={card} />
            <CardSettings card={card} />
          </Deferred>
        </>
      )}
    </CardScreen>
  );
}
