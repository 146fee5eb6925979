import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Card } from '../../domain/schemas/cards';
import { Deferred } from '../ui/Deferred';
import { EmptyState } from '../ui/EmptyState';
import { CardListItem } from './CardListItem';
import { useLinkCardAction } from './useLinkCardAction';

/** As many cards as fill a tall phone. */
const FIRST_PAINT_CARD_COUNT = 3;

export function CardList({ cards }: { cards: Card[] }): ReactNode {
  const { t } = useTranslation();
  const linkAction = useLinkCardAction();

  if (cards.length === 0) {
    return (
      <EmptyState
        icon="card-outline"
        title={t('cards.empty.title')}
        message={t('cards.empty.hint')}
        action={linkAction}
      />
    );
  }

  const items = cards.map((card) => <CardListItem key={card.id} card={card} />);
  return (
    <>
      {items.slice(0, FIRST_PAINT_CARD_COUNT)}
      <Deferred>{items.slice(FIRST_PAINT_CARD_COUNT)}</Deferred>
    </>
  );
}
