import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { checkCardActive } from '../../domain/topUpRules';
import { useIsOffline } from '../../hooks/useIsOffline';
import { formatCalendarDate, formatRelativeDateTime } from '../../utils/dates';
import { space } from '../../utils/theme';
import { HeroWithFooter } from '../cards/HeroWithFooter';
import { OperatorHelpLink } from '../cards/OperatorHelpLink';
import { Button } from '../ui/Button';
import { FactRow } from '../ui/FactRow';
import { Text } from '../ui/Text';

/** The hero card with the remaining facts and the main action. */
export function CardSummary({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const { queuedPass } = card;
  const errorCode = checkCardActive(card.status) ?? (card.lostAt ? 'card_lost' : null);
  const offlineReason = isOffline ? t('cardDetail.topUpOffline') : null;
  const disabledReason = errorCode ? t(`errors.${errorCode}`) : offlineReason;

  return (
    <HeroWithFooter card={card} showFullNumber footerPadding={space.lg}>
      <FactRow
        label={t('cardDetail.facts.balanceChecked')}
        value={formatRelativeDateTime(card.lastSyncedAt)}
      />
      <FactRow
        label={t('cardDetail.facts.cardExpiry')}
        value={formatCalendarDate(card.cardExpiry)}
        valueColor={card.status === 'expired' ? 'danger' : 'default'}
      />
      {queuedPass && (
        <FactRow
          label={t('cardDetail.facts.nextPass', { name: queuedPass.passName })}
          value={`${formatCalendarDate(queuedPass.startDate)} – ${formatCalendarDate(queuedPass.endDate)}`}
        />
      )}
      <Button
        icon="add"
        label={t('cards.topUp')}
        disabled={disabledReason !== null}
        onPress={() => router.navigate(`/cards/${card.id}/top-up`)}
        style={styles.button}
      />
      {disabledReason && (
        <Text variant="bodySmall" color="secondary" align="center">
          {disabledReason}
        </Text>
      )}
      {card.status !== 'active' && <OperatorHelpLink />}
    </HeroWithFooter>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: space.xs },
});
