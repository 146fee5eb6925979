import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { maskCardNumber } from '../../domain/cardNumber';
import type { Card } from '../../domain/schemas/cards';
import { getCardName } from '../../utils/cardText';
import { formatMoney } from '../../utils/money';
import { Text } from '../ui/Text';

/** Names the card that a sub-screen acts on. */
export function CardHeading({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const balance = `${t('cards.balance')} ${formatMoney(card.walletBalanceCents)}`;

  return (
    <View accessible>
      <Text variant="subheading">{getCardName(card)}</Text>
      <Text variant="bodySmall" color="label">
        {card.alias ? `${maskCardNumber(card.number)} · ${balance}` : balance}
      </Text>
    </View>
  );
}
