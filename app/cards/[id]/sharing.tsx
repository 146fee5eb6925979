import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccessRequest } from '../../../components/card-detail/AccessRequest';
import { CardScreen } from '../../../components/card-detail/CardScreen';
import { CardLinkList } from '../../../components/card-sharing/CardLinkList';
import { CardRow } from '../../../components/cards/CardRow';
import { ListRow } from '../../../components/ui/ListRow';
import { Panel } from '../../../components/ui/Panel';
import { canReadHistory } from '../../../domain/historyAccess';

export default function SharingRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <CardScreen title={t('cardDetail.sharing.title')}>
      {(card) => (
        <>
          <CardRow card={card} />
          {canReadHistory(card.role) ? (
            <Panel variant="list">
              <ListRow
                icon="shield-checkmark-outline"
                tone="success"
                title={t(`cardDetail.sharing.ownRole.${card.role}.title`)}
                subtitle={t(`cardDetail.sharing.ownRole.${card.role}.hint`)}
              />
            </Panel>
          ) : (
            <AccessRequest card={card} />
          )}
          {card.role === 'holder' && <CardLinkList cardId={card.id} />}
        </>
      )}
    </CardScreen>
  );
}
