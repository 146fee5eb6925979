import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { PauseBanner } from '../charge-rules/PauseBanner';
import { Banner } from '../ui/Banner';

/** What has stopped on this card, each with a link to its fix. */
export function CardAlerts({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();

  if (card.lostAt) {
    return (
      <Banner
        kind="warning"
        title={t('cardDetail.lost.reportedTitle')}
        message={t('cardDetail.lost.chargesStopped')}
        action={{
          label: t('cardDetail.lost.nextSteps'),
          onPress: () => router.navigate(`/cards/${card.id}/lost`),
        }}
      />
    );
  }
  return (
    <>
      <PauseBanner
        ruleKind="wallet"
        reason={card.autoRecharge.pauseReason}
        action={{
          label: t('notices.link.autoRecharge'),
          onPress: () => router.navigate(`/cards/${card.id}/auto-recharge`),
        }}
      />
      <PauseBanner
        ruleKind="pass"
        reason={card.passRenewal.pauseReason}
        action={{
          label: t('notices.link.passRenewal'),
          onPress: () => router.navigate(`/cards/${card.id}/pass-renewal`),
        }}
      />
    </>
  );
}
