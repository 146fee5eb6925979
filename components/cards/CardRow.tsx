import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { maskCardNumber } from '../../domain/cardNumber';
import type { Card } from '../../domain/schemas/cards';
import { getCardName, spellLastDigits } from '../../utils/cardText';
import { formatMoney } from '../../utils/money';
import { ListRow } from '../ui/ListRow';
import { Panel } from '../ui/Panel';

/** Names, in one row, the card that a screen acts on. */
export function CardRow({ card }: { card: Card }): ReactElement {
  const { t } = useTranslation();
  const name = getCardName(card);
  const balance = formatMoney(card.walletBalanceCents);
  const label = `${name}. ${t('cards.balance')} ${balance}. ${spellLastDigits(card.number)}`;

  return (
    <Panel variant="ruled" accessible role="group" aria-label={label}>
      <ListRow
        icon="card-outline"
        title={name}
        subtitle={maskCardNumber(card.number)}
        value={balance}
      />
    </Panel>
  );
}
