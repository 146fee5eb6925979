import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CardFilter } from '../../hooks/useCardFilter';
import { getCardName } from '../../utils/cardText';
import { Panel } from '../ui/Panel';
import { RadioRow } from '../ui/RadioRow';

export function StatementCardPicker({ cards, cardId, setCardId }: CardFilter): ReactElement {
  const { t } = useTranslation();
  return (
    <Panel variant="ruled" role="radiogroup" aria-label={t('statements.card')}>
      <RadioRow
        icon="albums-outline"
        title={t('receipts.allCards')}
        subtitle={t('statements.allCardsHint')}
        selected={cardId === undefined}
        onPress={() => setCardId(undefined)}
      />
      {cards.map((card) => (
        <RadioRow
          key={card.id}
          icon="card-outline"
          title={getCardName(card)}
          subtitle={t(`cards.profile.${card.profileCode}`)}
          selected={card.id === cardId}
          onPress={() => setCardId(card.id)}
        />
      ))}
    </Panel>
  );
}
