import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { maskCardNumber } from '../../domain/cardNumber';
import type { Card } from '../../domain/schemas/cards';
import { getCardName } from '../../utils/cardText';
import { formatMoney } from '../../utils/money';
import { CardHero } from '../cards/CardHero';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

/** At the default text size. In a shorter window the hero pushes the controls out of view. */
const MIN_HERO_WINDOW_HEIGHT = 720;

/** The card that a top-up or a tap is for: the hero where it fits, or else one row. */
export function TargetCard({ card }: { card: Card }): ReactElement {
  const { height, fontScale } = useWindowDimensions();
  if (height >= MIN_HERO_WINDOW_HEIGHT * fontScale) return <CardHero card={card} />;
  return (
    <Panel variant="ruled">
      <ListRow
        icon="card-outline"
        title={getCardName(card)}
        subtitle={maskCardNumber(card.number)}
        value={formatMoney(card.walletBalanceCents)}
      />
    </Panel>
  );
}
