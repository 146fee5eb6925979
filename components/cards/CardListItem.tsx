import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Card } from '../../domain/schemas/cards';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getCardName } from '../../utils/cardText';
import { formatMoneyShort } from '../../utils/money';
import { radii, space } from '../../utils/theme';
import { Button } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { CardHero } from './CardHero';
import { PendingSummary } from './PendingSummary';

/** A hero card over a tray with its pending amounts and top-up shortcuts. */
export const CardListItem = memo(function CardListItem({ card }: { card: Card }): ReactElement {
  const canTopUp = card.status === 'active' && card.lostAt === null;

  return (
    <View>
      <View style={styles.hero}>
        <CardHero card={card} onPress={() => router.navigate(`/cards/${card.id}`)} />
      </View>
      {(canTopUp || card.pendingTopUps.length > 0) && (
        <Panel style={styles.tray}>
          <PendingSummary pendingTopUps={card.pendingTopUps} />
          {canTopUp && <TopUpShortcuts card={card} />}
        </Panel>
      )}
    </View>
  );
});

function TopUpShortcuts({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const name = getCardName(card);
  const amount = card.lastTopUpCents === null ? null : formatMoneyShort(card.lastTopUpCents);
  const buttonProps = {
    variant: 'tint',
    size: 'small',
    disabled: isOffline,
    style: styles.button,
  } as const;

  return (
    <View style={styles.shortcuts}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { zIndex: 1 },
  // The tray's top corners lie behind the hero.
  tray: {
    marginTop: -2 * radii.lg,
    padding: space.sm,
    paddingTop: 2 * radii.lg + space.sm,
    gap: space.sm,
  },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});
