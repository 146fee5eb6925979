import { router } from 'expo-router';
import isEqual from 'fast-deep-equal';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { isCardUsable } from '../../domain/topUpRules';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getCardName } from '../../utils/cardText';
import { formatMoneyShort } from '../../utils/money';
import { space } from '../../utils/theme';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { HeroWithFooter } from './HeroWithFooter';
import { PendingSummary } from './PendingSummary';

/** A hero card with its pending amounts and top-up shortcuts. An unchanged reload skips it. */
export const CardListItem = memo(function CardListItem({ card }: { card: Card }): ReactElement {
  const canTopUp = isCardUsable(card);

  return (
    <HeroWithFooter
      card={card}
      footerPadding={space.sm}
      onPress={() => router.navigate(`/cards/${card.id}`)}
    >
      {(canTopUp || card.pendingTopUps.length > 0) && (
        <>
          <PendingSummary pendingTopUps={card.pendingTopUps} />
          {canTopUp && <TopUpShortcuts card={card} />}
        </>
      )}
    </HeroWithFooter>
  );
}, isEqual);

function TopUpShortcuts({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const name = getCardName(card);
  const amount = card.lastTopUpCents === null ? null : formatMoneyShort(card.lastTopUpCents);
  const buttonProps = {
    variant: 'tint',
    size: 'small',
    disabled: isOffline,
  } as const;

  return (
    <ButtonRow>
      <Button
        {...buttonProps}
        icon="add"
        label={t('cards.topUp')}
        aria-label={t('cards.topUpCard', { name })}
        onPress={() => router.navigate(`/cards/${card.id}/top-up`)}
      />
      {amount && (
        <Button
          {...buttonProps}
          icon="repeat"
          label={t('cards.topUpAgain', { amount })}
          aria-label={t('cards.topUpCardAgain', { amount, name })}
          onPress={() => router.navigate(`/cards/${card.id}/top-up?repeat=1`)}
        />
      )}
    </ButtonRow>
  );
}
