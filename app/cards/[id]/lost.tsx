import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorContact } from '../../../components/account/OperatorContact';
import { CardHeading } from '../../../components/card-detail/CardHeading';
import { CardScreen } from '../../../components/card-detail/CardScreen';
import { LostReportPanel } from '../../../components/lost-card/LostReportPanel';
import { RefundOffer } from '../../../components/lost-card/RefundOffer';
import { SectionHeading } from '../../../components/ui/SectionHeading';
import { Text } from '../../../components/ui/Text';
import { groupCardDigits } from '../../../domain/cardNumber';
import { spellDigits } from '../../../utils/cardText';

export default function LostCardRoute(): ReactElement {
  const { t } = useTranslation();

  return (
    <CardScreen title={t('cardDetail.lost.title')}>
      {(card) => (
        <>
          <CardHeading card={card} />
          <LostReportPanel card={card} />
          {(card.lostAt !== null || !card.canReportLost) && <RefundOffer card={card} />}
          <SectionHeading title={t('cardDetail.lost.blockTitle')} />
          <Text variant="bodySmall" color="label">
            {t(`cardDetail.lost.${card.status === 'blocked' ? 'alreadyBlocked' : 'blockHint'}`)}
          </Text>
          <Text
            selectable
            role="group"
            aria-label={t('cards.spokenNumber', { digits: spellDigits(card.number) })}
            variant="subheading"
          >
            {groupCardDigits(card.number)}
          </Text>
          <OperatorContact />
        </>
      )}
    </CardScreen>
  );
}
