import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorContact } from '../../../components/account/OperatorContact';
import { CardScreen } from '../../../components/card-detail/CardScreen';
import { CardNumber } from '../../../components/cards/CardNumber';
import { CardRow } from '../../../components/cards/CardRow';
import { LostReportPanel } from '../../../components/lost-card/LostReportPanel';
import { RefundOffer } from '../../../components/lost-card/RefundOffer';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Text } from '../../../components/ui/Text';

export default function LostCardRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <CardScreen title={t('cardDetail.lost.title')}>
      {(card) => (
        <>
          <CardRow card={card} />
          <LostReportPanel card={card} />
          {(card.lostAt !== null || !card.canReportLost) && <RefundOffer card={card} />}
          <SectionHeading title={t('cardDetail.lost.blockTitle')} />
          <Text variant="bodySmall" color="label">
            {t(`cardDetail.lost.${card.status === 'blocked' ? 'alreadyBlocked' : 'blockHint'}`)}
          </Text>
          <CardNumber number={card.number} />
          <OperatorContact />
        </>
      )}
    </CardScreen>
  );
}
